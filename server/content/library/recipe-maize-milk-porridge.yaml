id: recipe-maize-milk-porridge
type: recipe
title: { en: Maize and milk porridge, sw: Uji wa mahindi na maziwa }
seasons:
  - bimodal-first-rains
  - bimodal-first-harvest
  - bimodal-second-harvest
  - karamoja-lean
  - karamoja-green-harvest
ingredients: [maize, milk, oil]
minAgeMonths: 6
costLevel: 2
slides:
  - picture: recipe-maize-milk-porridge
    en: Maize and milk porridge, from six months. You need maize flour, milk and a little oil.
    sw: Uji wa mahindi na maziwa, kuanzia miezi sita. Unahitaji unga wa mahindi, maziwa na mafuta kidogo.
  - picture: cook-mix
    en: Mix two big spoons of flour with half a cup of cold water.
    sw: Changanya vijiko viwili vikubwa vya unga na nusu kikombe cha maji baridi.
  - picture: cook-stir
    en: Boil half a cup of milk. Stir in the flour, and cook for ten minutes.
    sw: Chemsha nusu kikombe cha maziwa. Koroga unga ndani, na upike kwa dakika kumi.
  - picture: porridge-thick
    en: Add a small spoon of oil. It should stay on the spoon. Let it cool, then feed.
    sw: Ongeza kijiko kidogo cha mafuta. Uji ubaki kwenye kijiko. Uache upoe, kisha mlishe.
