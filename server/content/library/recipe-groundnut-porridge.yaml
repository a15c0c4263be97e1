id: recipe-groundnut-porridge
type: recipe
title: { en: Groundnut porridge, sw: Uji wa karanga }
seasons:
  - bimodal-dry
  - bimodal-first-harvest
  - bimodal-second-rains
  - bimodal-second-harvest
  - karamoja-main-harvest
  - karamoja-dry
ingredients: [millet, groundnuts]
minAgeMonths: 6
costLevel: 1
slides:
  - picture: recipe-groundnut-porridge
    en: Groundnut porridge, from six months. You need millet flour and groundnuts.
    sw: Uji wa karanga, kuanzia miezi sita. Unahitaji unga wa ulezi na karanga.
  - picture: cook-pound
    en: Throw away any mouldy nuts. Roast the rest and pound them to a smooth paste.
    sw: Tupa karanga zenye ukungu. Kaanga zilizobaki na uzitwange ziwe laini.
  - picture: cook-stir
    en: Stir two big spoons of flour into a cup of water. Boil for ten minutes.
    sw: Koroga vijiko viwili vikubwa vya unga katika kikombe cha maji. Chemsha kwa dakika kumi.
  - picture: porridge-thick
    en: Add a big spoon of paste and cook a little longer. Let it cool, then feed.
    sw: Ongeza kijiko kikubwa cha karanga na upike kidogo zaidi. Uache upoe, kisha mlishe.
