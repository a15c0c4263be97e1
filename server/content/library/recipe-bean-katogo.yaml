id: recipe-bean-katogo
type: recipe
title: { en: Bean katogo, sw: Katogo ya maharagwe }
seasons:
  - bimodal-dry
  - bimodal-first-rains
  - bimodal-second-rains
ingredients: [cassava, beans, tomato, onion, oil]
minAgeMonths: 9
costLevel: 1
slides:
  - picture: recipe-bean-katogo
    en: Bean katogo, from nine months. You need sweet cassava, beans, tomato, onion and oil. Never use bitter cassava.
    sw: Katogo ya maharagwe, kuanzia miezi tisa. Unahitaji muhogo mtamu, maharagwe, nyanya, kitunguu na mafuta. Usitumie muhogo mchungu kamwe.
  - picture: cook-chop
    en: Peel the cassava, take out the hard centre, and cut it small.
    sw: Menya muhogo, toa uzi wa katikati, na uukate vipande vidogo.
  - picture: cook-boil
    en: Boil soaked beans until soft. Add the cassava, tomato, onion and a small spoon of oil. Cook right through.
    sw: Chemsha maharagwe yaliyolowekwa hadi yalainike. Ongeza muhogo, nyanya, kitunguu na kijiko kidogo cha mafuta. Pika hadi viive kabisa.
  - picture: cook-mash
    en: Mash lightly. Let it cool, then feed.
    sw: Ponda kidogo. Acha ipoe, kisha mlishe.
