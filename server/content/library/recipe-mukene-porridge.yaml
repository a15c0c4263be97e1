id: recipe-mukene-porridge
type: recipe
title: { en: Mukene porridge, sw: Uji wa dagaa }
seasons: all
ingredients: [maize, mukene, oil]
minAgeMonths: 6
costLevel: 1
slides:
  - picture: recipe-mukene-porridge
    en: Mukene porridge, from six months. You need maize flour, dried mukene and a little oil.
    sw: Uji wa dagaa, kuanzia miezi sita. Unahitaji unga wa mahindi, dagaa wakavu na mafuta kidogo.
  - picture: cook-pound
    en: Wash and roast the mukene. Pound and sieve it, so that no bones are left.
    sw: Osha dagaa na uwakaange. Watwange na uchekeche, ili isibaki miiba.
  - picture: cook-stir
    en: Stir two big spoons of flour and a small spoon of the powder into a cup of water. Boil for fifteen minutes.
    sw: Koroga vijiko viwili vikubwa vya unga na kijiko kidogo cha dagaa katika kikombe cha maji. Chemsha dakika kumi na tano.
  - picture: porridge-thick
    en: Add a small spoon of oil. Let it cool, then feed.
    sw: Ongeza kijiko kidogo cha mafuta. Uache upoe, kisha mlishe.
