id: recipe-matooke-groundnut
type: recipe
title: { en: Matooke and groundnut sauce, sw: Matoke na mchuzi wa karanga }
seasons:
  - bimodal-dry
  - bimodal-first-harvest
  - bimodal-second-harvest
ingredients: [matooke, groundnuts, tomato]
minAgeMonths: 6
costLevel: 1
slides:
  - picture: recipe-matooke-groundnut
    en: Matooke and groundnut sauce, from six months. You need matooke, groundnut paste and a tomato.
    sw: Matoke na mchuzi wa karanga, kuanzia miezi sita. Unahitaji matoke, karanga zilizosagwa na nyanya.
  - picture: cook-boil
    en: Peel two matooke and boil them until soft.
    sw: Menya matoke mawili na uyachemshe hadi yalainike.
  - picture: cook-stir
    en: Stir a big spoon of paste and a chopped tomato into half a cup of water. Cook gently for fifteen minutes.
    sw: Koroga kijiko kikubwa cha karanga na nyanya iliyokatwa katika nusu kikombe cha maji. Pika polepole dakika kumi na tano.
  - picture: cook-mash
    en: Mash the matooke with the sauce. Let it cool, then feed.
    sw: Ponda matoke pamoja na mchuzi. Yaache yapoe, kisha mlishe.
