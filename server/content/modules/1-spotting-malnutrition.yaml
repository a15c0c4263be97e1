id: spotting-malnutrition
version: 1
isCore: true
passMark: 80
picture: home-visit
title: { en: Spot malnutrition early, sw: Tambua utapiamlo mapema }
lessons:
  - id: what-to-look-for
    title: { en: What to look for, sw: Dalili za kuangalia }
    slides:
      - picture: child-healthy
        en: A child who eats well grows, plays and fights off illness. Malnutrition means that the body is not getting the food it needs. Found early, it can be treated.
        sw: Mtoto anayekula vizuri hukua, hucheza na hupambana na magonjwa. Utapiamlo ni mwili kukosa chakula unachohitaji. Ukigunduliwa mapema, unatibika.
      - picture: child-thin
        en: One kind of malnutrition makes a child thin. The arms and legs lose their flesh and the ribs show. The child is weak and stops playing.
        sw: Aina moja ya utapiamlo humfanya mtoto akonde. Mikono na miguu hupungua nyama na mbavu huonekana. Mtoto huwa dhaifu na huacha kucheza.
      - picture: child-swollen
        en: Another kind makes a child swell, starting with both feet. The family may think that the child is fat. It is water, and the child is in danger.
        sw: Aina nyingine humfanya mtoto avimbe, kuanzia miguu yote miwili. Familia inaweza kudhani mtoto amenenepa. Hayo ni maji, na mtoto yuko hatarini.
      - picture: child-ill
        en: Illness and malnutrition make each other worse. A child often loses weight after diarrhoea, measles or malaria. Visit a child who has been ill, even before the next visit is due.
        sw: Ugonjwa na utapiamlo huzidishana. Mara nyingi mtoto hupungua uzito baada ya kuhara, surua au malaria. Mtembelee mtoto aliyeugua, hata kabla siku ya ziara haijafika.
      - picture: tape-correct
        en: Your eyes alone will miss many children. Clothes hide thin arms, and a round face can mislead you. So measure the arm and press the feet of every child.
        sw: Kwa macho pekee utawakosa watoto wengi. Nguo huficha mikono myembamba, na uso wa mviringo unaweza kukudanganya. Kwa hiyo pima mkono na ubonyeze miguu ya kila mtoto.
      - picture: home-visit
        en: Go to every home, also the far ones. Greet the family and explain what you will do. Never blame a caregiver. Malnutrition can come to any family.
        sw: Nenda kila nyumba, hata zilizo mbali. Salimia familia na ueleze utakachofanya. Usimlaumu mlezi kamwe. Utapiamlo unaweza kuipata familia yoyote.
  - id: three-colours
    title: { en: The three colours, sw: Rangi tatu }
    slides:
      - picture: age-range
        en: The arm tape is for children from six months until their fifth birthday. The same tape and the same colours are used for girls and for boys.
        sw: Utepe wa mkono ni wa watoto kuanzia miezi sita hadi wanapotimiza miaka mitano. Utepe huohuo na rangi hizohizo hutumika kwa wasichana na wavulana.
      - picture: tape-green
        en: Green is 125 millimetres or more. The arm is not thin. Praise the caregiver, talk about good food, and measure again in thirty days.
        sw: Kijani ni milimita 125 au zaidi. Mkono haujakonda. Msifu mlezi, zungumzia chakula bora, na upime tena baada ya siku thelathini.
      - picture: tape-yellow
        en: Yellow is from 115 to 124 millimetres. The child is becoming thin. Refer the child to go within a week, teach good feeding, and visit again in fourteen days.
        sw: Njano ni milimita 115 hadi 124. Mtoto ameanza kukonda. Mpe rufaa aende ndani ya wiki moja, fundisha ulishaji bora, na umtembelee tena baada ya siku kumi na nne.
      - picture: tape-red
        en: Red is less than 115 millimetres, or swelling of both feet. The child could die without treatment. Send the child to the health centre today, and visit in two days.
        sw: Nyekundu ni chini ya milimita 115, au kuvimba miguu yote miwili. Mtoto anaweza kufa asipotibiwa. Mpeleke kituo cha afya leo, na umtembelee baada ya siku mbili.
      - picture: wait-at-home
        isWarning: true
        en: A red child must not wait at home. Home food cannot treat this child, however good it is. Only the health centre has the right medicine and food.
        sw: Mtoto mwenye rangi nyekundu asisubiri nyumbani. Chakula cha nyumbani hakiwezi kumtibu, hata kiwe kizuri vipi. Ni kituo cha afya tu chenye dawa na chakula kinachofaa.
      - picture: baby-newborn
        en: A baby under six months gets no colour. Nor does a child of five years or more. Refer them, so that a nurse can check them in another way.
        sw: Mtoto chini ya miezi sita hapewi rangi. Wala mtoto wa miaka mitano au zaidi. Wape rufaa, ili muuguzi awapime kwa njia nyingine.
quiz:
  - id: age-for-tape
    prompt:
      {
        en: Which children get a colour from the arm tape?,
        sw: Ni watoto gani hupewa rangi kwa utepe wa mkono?,
      }
    options:
      - { picture: baby-newborn, en: Newborn babies, sw: Watoto wachanga }
      - { picture: age-range, en: Six months to five years, sw: Miezi sita hadi miaka mitano }
      - { picture: child-school-age, en: School children, sw: Watoto wa shule }
    correctIndex: 1
    explanation:
      en: The colours are for children from six months until their fifth birthday.
      sw: Rangi ni za watoto kuanzia miezi sita hadi wanapotimiza miaka mitano.
  - id: urgent-colour
    prompt:
      {
        en: Which colour means go to the health centre today?,
        sw: Rangi gani inamaanisha kwenda kituo cha afya leo?,
      }
    options:
      - { picture: tape-green, en: Green, sw: Kijani }
      - { picture: tape-yellow, en: Yellow, sw: Njano }
      - { picture: tape-red, en: Red, sw: Nyekundu }
    correctIndex: 2
    explanation:
      en: Red means severe malnutrition. The child needs treatment today.
      sw: Nyekundu ni utapiamlo mkali. Mtoto anahitaji matibabu leo.
  - id: looks-fat
    prompt:
      {
        en: Which child may look fat but is in danger?,
        sw: Mtoto yupi anaweza kuonekana mnene lakini yuko hatarini?,
      }
    options:
      - { picture: child-swollen, en: A swollen child, sw: Mtoto aliyevimba }
      - { picture: child-healthy, en: A child who plays, sw: Mtoto anayecheza }
      - { picture: child-thin, en: A thin child, sw: Mtoto aliyekonda }
    correctIndex: 0
    explanation:
      en: Swelling is water, not fat. A child with two swollen feet is red.
      sw: Uvimbe ni maji, si unene. Mtoto aliyevimba miguu yote miwili ana rangi nyekundu.
  - id: yellow-visit
    prompt:
      {
        en: A child is yellow. When do you visit again?,
        sw: Mtoto ana rangi ya njano. Utamtembelea tena lini?,
      }
    options:
      - { picture: calendar-two-days, en: In two days, sw: Baada ya siku mbili }
      - { picture: calendar-two-weeks, en: In fourteen days, sw: Baada ya siku kumi na nne }
      - { picture: calendar-month, en: In thirty days, sw: Baada ya siku thelathini }
    correctIndex: 1
    explanation:
      en: Visit a yellow child in fourteen days, to see that the arm is not getting thinner.
      sw: Mtembelee mtoto wa njano baada ya siku kumi na nne, uhakikishe mkono hauzidi kukonda.
  - id: red-treatment
    prompt: { en: What does a red child need?, sw: Mtoto mwenye rangi nyekundu anahitaji nini? }
    options:
      - { picture: food-groups, en: More food at home, sw: Chakula zaidi nyumbani }
      - { picture: wait-at-home, en: Rest at home, sw: Kupumzika nyumbani }
      - { picture: health-centre, en: The health centre, sw: Kituo cha afya }
    correctIndex: 2
    explanation:
      en: Only the health centre can treat a red child. Home food is not treatment.
      sw: Ni kituo cha afya tu kinachoweza kumtibu. Chakula cha nyumbani si tiba.
