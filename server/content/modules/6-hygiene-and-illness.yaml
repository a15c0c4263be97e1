id: hygiene-and-illness
version: 1
isCore: false
passMark: 80
picture: wash-hands
title: { en: Hygiene and feeding in illness, sw: Usafi na ulishaji wa mgonjwa }
lessons:
  - id: clean-hands-and-food
    title: { en: Clean hands and safe food, sw: Mikono safi na chakula salama }
    slides:
      - picture: child-ill
        en: Germs are too small to see. They reach a child through hands, water and food, and they cause diarrhoea. Each time a child has diarrhoea, the child loses weight.
        sw: Vijidudu ni vidogo mno kuonekana. Humfikia mtoto kupitia mikono, maji na chakula, na husababisha kuhara. Kila mara mtoto anapohara, hupungua uzito.
      - picture: wash-hands
        en: Wash hands with soap and running water before cooking and before feeding. Wash after the latrine, and after cleaning a child. Wash the child's hands too.
        sw: Nawa mikono kwa sabuni na maji yanayotiririka kabla ya kupika na kabla ya kulisha. Nawa baada ya kutoka chooni, na baada ya kumsafisha mtoto. Mnawishe mtoto pia.
      - picture: boil-water
        en: Clear water can still carry germs. Boil drinking water until it bubbles strongly. Let it cool, and keep it in a clean container with a lid.
        sw: Maji yanayoonekana safi bado yanaweza kuwa na vijidudu. Chemsha maji ya kunywa hadi yatokote. Yaache yapoe, na uyahifadhi kwenye chombo safi chenye mfuniko.
      - picture: cook-boil
        en: Cook meat, fish and eggs right through. Keep raw meat away from food that is ready to eat. When you warm food again, make it steaming hot, then let it cool.
        sw: Pika nyama, samaki na mayai hadi viive kabisa. Weka nyama mbichi mbali na chakula kilicho tayari. Unapopasha chakula, kipashe hadi kitoe mvuke, kisha kiache kipoe.
      - picture: uncovered-food
        isWarning: true
        en: Flies carry germs to open food. Germs also grow in food that stands. Do not give a child cooked food that has stood for more than two hours.
        sw: Nzi hupeleka vijidudu kwenye chakula kilicho wazi. Vijidudu pia huongezeka kwenye chakula kilichokaa. Usimpe mtoto chakula kilichopikwa na kukaa zaidi ya saa mbili.
      - picture: covered-food
        en: Cook a little at a time, and keep it covered. Serve it in a clean bowl, with a clean spoon. Dry the dishes on a rack, away from the ground and the animals.
        sw: Pika kidogo kidogo, na ukifunike. Pakua kwenye bakuli safi, kwa kijiko safi. Anika vyombo kwenye kichanja, mbali na ardhi na wanyama.
  - id: feeding-a-sick-child
    title: { en: Feeding a sick child, sw: Kumlisha mtoto mgonjwa }
    slides:
      - picture: breastfeeding
        en: Some families stop feeding a sick child. This makes the child weaker. A sick child needs food and drink to get well. Breastfeed more often, by day and by night.
        sw: Familia nyingine huacha kumlisha mtoto mgonjwa. Hii humdhoofisha zaidi. Mtoto mgonjwa anahitaji chakula na vinywaji ili apone. Mnyonyeshe mara nyingi zaidi, mchana na usiku.
      - picture: feeding-child
        en: From six months, offer small soft meals many times a day, and more to drink. Choose foods that the child likes. Encourage gently, and never force.
        sw: Kuanzia miezi sita, mpe milo midogo laini mara nyingi kwa siku, na vinywaji zaidi. Chagua vyakula anavyopenda. Mhimize kwa upole, usimlazimishe kamwe.
      - picture: ors-zinc
        en: For diarrhoea, give oral rehydration salts and zinc, as your job aid shows. Mix the salts with safe water, exactly as the packet says. Give small sips from a cup.
        sw: Kwa kuhara, mpe ORS pamoja na zinki, kama mwongozo wako unavyoonyesha. Changanya ORS na maji salama, kama pakiti inavyoelekeza. Mpe kidogo kidogo kwa kikombe.
      - picture: tape-red
        en: A red child with diarrhoea is different. This child needs a special drink, given with care by a nurse. Do not treat the child at home. Refer at once.
        sw: Mtoto wa rangi nyekundu anayehara ni tofauti. Anahitaji kinywaji maalum, anachopewa kwa uangalifu na muuguzi. Usimtibu nyumbani. Mpe rufaa mara moja.
      - picture: danger-cannot-drink
        en: Tell the family to watch for danger signs. A child who cannot drink, vomits everything, has convulsions or is hard to wake must go to the health centre now.
        sw: Iambie familia iangalie dalili za hatari. Mtoto asiyeweza kunywa, anayetapika kila kitu, mwenye degedege au asiyeamka kwa urahisi lazima aende kituo cha afya sasa hivi.
      - picture: calendar-two-weeks
        en: When the illness is over, the child must gain back the lost weight. Give extra food every day for two weeks. Then visit and measure the arm.
        sw: Ugonjwa ukiisha, mtoto anahitaji kurudisha uzito aliopoteza. Mpe chakula cha ziada kila siku kwa wiki mbili. Kisha mtembelee na upime mkono.
quiz:
  - id: before-feeding
    prompt:
      { en: What do you do before you feed a child?, sw: Unafanya nini kabla ya kumlisha mtoto? }
    options:
      - { picture: wash-hands, en: Wash hands with soap, sw: Nawa mikono kwa sabuni }
      - { picture: soda-and-tea, en: Give tea, sw: Mpe chai }
      - { picture: uncovered-food, en: Leave the food open, sw: Acha chakula wazi }
    correctIndex: 0
    explanation:
      en: Soap and running water take germs off your hands and the child's hands.
      sw: Sabuni na maji yanayotiririka huondoa vijidudu mikononi mwako na mwa mtoto.
  - id: safe-food
    prompt: { en: Which food is safe for a child?, sw: Chakula kipi ni salama kwa mtoto? }
    options:
      - { picture: uncovered-food, en: Food left open, sw: Kilichoachwa wazi }
      - { picture: mouldy-maize, en: Mouldy food, sw: Chenye ukungu }
      - { picture: covered-food, en: Fresh covered food, sw: Kipya kilichofunikwa }
    correctIndex: 2
    explanation:
      en: Keep food covered, and give it within two hours of cooking.
      sw: Funika chakula, na umpe ndani ya saa mbili baada ya kupika.
  - id: diarrhoea
    prompt:
      {
        en: A green child has diarrhoea. What helps?,
        sw: Mtoto wa rangi ya kijani anahara. Nini husaidia?,
      }
    options:
      - { picture: soda-and-tea, en: Soda or tea, sw: Soda au chai }
      - { picture: ors-zinc, en: Rehydration salts and zinc, sw: ORS na zinki }
      - { picture: wait-at-home, en: No food or drink, sw: Kutokula wala kunywa }
    correctIndex: 1
    explanation:
      en: The salts put back lost water, and zinc helps the child to get well. Keep feeding.
      sw: ORS hurudisha maji yaliyopotea, na zinki humsaidia mtoto kupona. Endelea kumlisha.
  - id: red-diarrhoea
    prompt:
      {
        en: A red child has diarrhoea. What do you do?,
        sw: Mtoto wa rangi nyekundu anahara. Utafanya nini?,
      }
    options:
      - { picture: health-centre, en: Refer at once, sw: Nimpe rufaa mara moja }
      - { picture: ors-zinc, en: Treat at home, sw: Nimtibu nyumbani }
      - { picture: porridge-thick, en: Give porridge and wait, sw: Nimpe uji na kusubiri }
    correctIndex: 0
    explanation:
      en: A red child with diarrhoea needs special care from a nurse, at once.
      sw: Mtoto wa rangi nyekundu anayehara anahitaji huduma maalum ya muuguzi, mara moja.
  - id: after-illness
    prompt:
      {
        en: 'After an illness, for how long does a child need extra food?',
        sw: 'Baada ya ugonjwa, mtoto anahitaji chakula cha ziada kwa muda gani?',
      }
    options:
      - { picture: calendar-two-days, en: Two days, sw: Siku mbili }
      - { picture: calendar-two-weeks, en: Two weeks, sw: Wiki mbili }
      - { picture: amount-spoons, en: Only one meal, sw: Mlo mmoja tu }
    correctIndex: 1
    explanation:
      en: Two weeks of extra food help the child to gain back the lost weight.
      sw: Wiki mbili za chakula cha ziada humsaidia mtoto kurudisha uzito aliopoteza.
