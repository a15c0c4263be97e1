id: recipe-sweet-potato-mash
type: recipe
title: { en: Orange sweet potato mash, sw: Viazi lishe vilivyopondwa }
seasons:
  - bimodal-dry
  - bimodal-first-harvest
  - bimodal-second-rains
  - karamoja-main-harvest
ingredients: [sweet-potato, groundnuts, greens]
minAgeMonths: 6
costLevel: 1
slides:
  - picture: recipe-sweet-potato-mash
    en: Orange sweet potato mash, from six months. You need an orange sweet potato, groundnut paste and green leaves.
    sw: Viazi lishe vilivyopondwa, kuanzia miezi sita. Unahitaji kiazi lishe, karanga zilizosagwa na mboga za majani.
  - picture: cook-chop
    en: Wash and peel the potato. Wash a handful of leaves and chop them finely.
    sw: Osha kiazi na ukimenye. Osha konzi ya mboga na uzikate vidogo sana.
  - picture: cook-boil
    en: Boil the potato until soft. Add the leaves and a big spoon of paste. Cook for ten more minutes.
    sw: Chemsha kiazi hadi kilainike. Ongeza mboga na kijiko kikubwa cha karanga. Pika dakika kumi zaidi.
  - picture: cook-mash
    en: Mash until smooth. Let it cool, then feed.
    sw: Ponda hadi viwe laini. Acha vipoe, kisha mlishe.
