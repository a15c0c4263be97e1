id: recipe-rice-green-grams
type: recipe
title: { en: Rice and green grams, sw: Wali na choroko }
seasons:
  - bimodal-dry
  - bimodal-first-harvest
  - bimodal-second-harvest
  - karamoja-main-harvest
  - karamoja-dry
ingredients: [rice, green-grams, carrot, oil]
minAgeMonths: 6
costLevel: 2
slides:
  - picture: recipe-rice-green-grams
    en: Rice and green grams, from six months. You need rice, green grams, a carrot and oil.
    sw: Wali na choroko, kuanzia miezi sita. Unahitaji mchele, choroko, karoti na mafuta.
  - picture: cook-soak
    en: Pick out any stones. Soak two big spoons of green grams for a few hours.
    sw: Ondoa mawe. Loweka vijiko viwili vikubwa vya choroko kwa saa chache.
  - picture: cook-boil
    en: Boil them with two big spoons of rice and the chopped carrot, until very soft.
    sw: Zichemshe na vijiko viwili vikubwa vya mchele na karoti iliyokatwa, hadi vilainike sana.
  - picture: cook-mash
    en: Mash with a small spoon of oil. Let it cool, and feed it fresh.
    sw: Ponda na kijiko kidogo cha mafuta. Acha vipoe, na umlishe vikiwa vipya.
