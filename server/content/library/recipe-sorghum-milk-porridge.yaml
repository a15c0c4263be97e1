id: recipe-sorghum-milk-porridge
type: recipe
title: { en: Sorghum and milk porridge, sw: Uji wa mtama na maziwa }
seasons:
  - bimodal-first-rains
  - karamoja-lean
  - karamoja-green-harvest
  - karamoja-main-harvest
  - karamoja-dry
ingredients: [sorghum, milk, ghee]
minAgeMonths: 6
costLevel: 1
slides:
  - picture: recipe-sorghum-milk-porridge
    en: Sorghum and milk porridge, from six months. You need sorghum flour, milk and a little ghee.
    sw: Uji wa mtama na maziwa, kuanzia miezi sita. Unahitaji unga wa mtama, maziwa na samli kidogo.
  - picture: cook-mix
    en: Sieve two big spoons of flour. Mix with half a cup of cold water.
    sw: Chekecha vijiko viwili vikubwa vya unga. Changanya na nusu kikombe cha maji baridi.
  - picture: cook-stir
    en: Boil half a cup of milk. Stir in the flour, and cook for fifteen minutes.
    sw: Chemsha nusu kikombe cha maziwa. Koroga unga ndani, na upike kwa dakika kumi na tano.
  - picture: porridge-thick
    en: Stir in a small spoon of ghee. Let it cool, then feed.
    sw: Koroga kijiko kidogo cha samli. Uache upoe, kisha mlishe.
