id: feeding-young-children
version: 1
isCore: true
passMark: 80
picture: feeding-child
title: { en: Feeding from 6 to 24 months, sw: Ulishaji wa miezi 6 hadi 24 }
lessons:
  - id: how-much-and-how-often
    title: { en: How much and how often, sw: Kiasi gani na mara ngapi }
    slides:
      - picture: breastfeeding
        en: For the first six months, a baby needs only breast milk, not even water. At six months the baby needs food as well. Breastfeeding goes on until two years or longer.
        sw: Miezi sita ya kwanza, mtoto anahitaji maziwa ya mama tu, hata maji hahitaji. Akifikisha miezi sita anahitaji chakula pia. Aendelee kunyonya hadi miaka miwili au zaidi.
      - picture: amount-spoons
        en: At six months, start with two or three spoons of soft porridge or well mashed food. Give it two or three times a day.
        sw: Akiwa na miezi sita, anza na vijiko viwili au vitatu vya uji laini au chakula kilichopondwa vizuri. Mpe mara mbili au tatu kwa siku.
      - picture: amount-half-cup
        en: Slowly give more, up to half a cup at each meal. From nine months, give at least half a cup of finely chopped food, three or four times a day. Add one or two snacks.
        sw: Ongeza polepole, hadi nusu kikombe kila mlo. Kuanzia miezi tisa, mpe angalau nusu kikombe cha chakula kilichokatwa vidogo, mara tatu au nne kwa siku. Ongeza kitafunwa kimoja au viwili.
      - picture: amount-full-cup
        en: From one year, give three quarters of a cup to a full cup of family food, chopped or mashed. Give three or four meals a day, and one or two snacks.
        sw: Kuanzia mwaka mmoja, mpe robo tatu hadi kikombe kizima cha chakula cha familia, kilichokatwa au kupondwa. Mpe milo mitatu au minne kwa siku, na kitafunwa kimoja au viwili.
      - picture: porridge-thick
        en: A child's stomach is small. Make porridge thick enough to stay on the spoon. Watery porridge fills the stomach but does not help the child to grow.
        sw: Tumbo la mtoto ni dogo. Pika uji mzito unaobaki kwenye kijiko. Uji mwepesi hujaza tumbo lakini haumsaidii mtoto kukua.
      - picture: feeding-child
        en: Give the child a separate bowl, so that you see how much is eaten. Sit together, smile and be patient. Never force a child to eat.
        sw: Mpe mtoto bakuli lake, ili uone amekula kiasi gani. Kaa naye, tabasamu na uwe mvumilivu. Usimlazimishe mtoto kula kamwe.
  - id: good-and-unsafe-foods
    title: { en: Good foods and unsafe foods, sw: Vyakula bora na vya hatari }
    slides:
      - picture: food-groups
        en: Posho or matooke alone is not enough. Add beans or groundnuts. Add egg, milk, small fish or meat. Add green leaves and orange fruit. Aim for five kinds of food each day, counting breast milk.
        sw: Ugali au matoke pekee hayatoshi. Ongeza maharagwe au karanga. Ongeza yai, maziwa, dagaa au nyama. Ongeza mboga za majani na matunda. Lenga aina tano za chakula kila siku, ukihesabu maziwa ya mama.
      - picture: open-cup
        en: Give drinks from a clean open cup, because a bottle is hard to clean. Always boil animal milk. A child who is not breastfed needs about two cups of milk a day.
        sw: Mpe vinywaji kwa kikombe safi kilicho wazi, kwa sababu chupa ni ngumu kusafisha. Chemsha maziwa ya wanyama kila mara. Mtoto asiyenyonya anahitaji karibu vikombe viwili vya maziwa kwa siku.
      - picture: soda-and-tea
        isWarning: true
        en: Do not give soda, tea, coffee or any local brew. Do not add salt to a baby's food. Give no honey before the first birthday.
        sw: Usimpe soda, chai, kahawa wala pombe yoyote. Usiweke chumvi kwenye chakula cha mtoto mchanga. Usimpe asali kabla hajatimiza mwaka mmoja.
      - picture: whole-nuts
        isWarning: true
        en: Whole nuts, maize kernels and fish bones can choke a small child. Pound or mash them first. Stay with the child during every meal.
        sw: Karanga nzima, punje za mahindi na miiba ya samaki zinaweza kumkaba mtoto mdogo. Zitwange au uziponde kwanza. Kaa na mtoto wakati wa kila mlo.
      - picture: mouldy-maize
        isWarning: true
        en: Throw away mouldy maize and groundnuts. Cooking does not make them safe. Never give bitter cassava. Use sweet cassava, peeled and fully cooked.
        sw: Tupa mahindi na karanga zenye ukungu. Kupika hakuzifanyi salama. Usimpe muhogo mchungu kamwe. Tumia muhogo mtamu, uliomenywa na kuiva kabisa.
      - picture: health-centre
        en: Good food keeps a child well, and helps a yellow child to recover. It is not treatment for a red child. That child goes to the health centre today.
        sw: Chakula bora humweka mtoto na afya, na humsaidia mtoto wa njano kupona. Si tiba ya mtoto wa rangi nyekundu. Mtoto huyo aende kituo cha afya leo.
quiz:
  - id: under-six-months
    prompt: { en: What does a baby of four months need?, sw: Mtoto wa miezi minne anahitaji nini? }
    options:
      - { picture: porridge-thin, en: Thin porridge, sw: Uji mwepesi }
      - { picture: breastfeeding, en: Only breast milk, sw: Maziwa ya mama tu }
      - { picture: open-cup, en: Water, sw: Maji }
    correctIndex: 1
    explanation:
      en: Until six months, breast milk is all the food and drink that a baby needs.
      sw: Hadi miezi sita, maziwa ya mama ndiyo chakula na kinywaji pekee anachohitaji mtoto.
  - id: first-amount
    prompt:
      {
        en: How much food do you start with at six months?,
        sw: Unaanza na chakula kiasi gani akiwa na miezi sita?,
      }
    options:
      - { picture: amount-spoons, en: Two or three spoons, sw: Vijiko viwili au vitatu }
      - { picture: amount-half-cup, en: Half a cup, sw: Nusu kikombe }
      - { picture: amount-full-cup, en: A full cup, sw: Kikombe kizima }
    correctIndex: 0
    explanation:
      en: Start with two or three spoons, and slowly give more.
      sw: Anza na vijiko viwili au vitatu, kisha ongeza polepole.
  - id: porridge
    prompt: { en: Which porridge helps a child to grow?, sw: Uji upi humsaidia mtoto kukua? }
    options:
      - { picture: porridge-thin, en: Watery porridge, sw: Uji mwepesi }
      - { picture: feeding-bottle, en: Porridge in a bottle, sw: Uji kwenye chupa }
      - { picture: porridge-thick, en: Thick porridge, sw: Uji mzito }
    correctIndex: 2
    explanation:
      en: Porridge that stays on the spoon gives more strength in every mouthful.
      sw: Uji unaobaki kwenye kijiko hutoa nguvu zaidi katika kila kijiko.
  - id: best-meal
    prompt:
      {
        en: Which meal is best for a child of one year?,
        sw: Mlo upi ni bora kwa mtoto wa mwaka mmoja?,
      }
    options:
      - { picture: soda-and-tea, en: Soda or tea, sw: Soda au chai }
      - { picture: food-groups, en: Many kinds of food, sw: Vyakula vya aina nyingi }
      - { picture: porridge-thin, en: Watery porridge, sw: Uji mwepesi }
    correctIndex: 1
    explanation:
      en: A child needs at least five kinds of food each day.
      sw: Mtoto anahitaji angalau aina tano za chakula kila siku.
  - id: choking
    prompt:
      { en: Which food can choke a small child?, sw: Chakula kipi kinaweza kumkaba mtoto mdogo? }
    options:
      - { picture: whole-nuts, en: Whole nuts, sw: Karanga nzima }
      - { picture: porridge-thick, en: Thick porridge, sw: Uji mzito }
      - { picture: recipe-fruit-mash, en: Mashed fruit, sw: Matunda yaliyopondwa }
    correctIndex: 0
    explanation:
      en: Whole nuts can block the throat. Pound them into a paste first.
      sw: Karanga nzima zinaweza kuziba koo. Zitwange ziwe laini kwanza.
