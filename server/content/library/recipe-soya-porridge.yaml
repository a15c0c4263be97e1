id: recipe-soya-porridge
type: recipe
title: { en: Soya and maize porridge, sw: Uji wa soya na mahindi }
seasons:
  - bimodal-dry
  - bimodal-first-rains
  - bimodal-first-harvest
  - bimodal-second-rains
  - bimodal-second-harvest
ingredients: [soya, maize]
minAgeMonths: 6
costLevel: 1
slides:
  - picture: recipe-soya-porridge
    en: Soya and maize porridge, from six months. You need soya beans and maize flour.
    sw: Uji wa soya na mahindi, kuanzia miezi sita. Unahitaji soya na unga wa mahindi.
  - picture: cook-pound
    en: Roast the soya well. Take off the skins and pound it to a fine flour.
    sw: Kaanga soya vizuri. Ondoa maganda na uitwange iwe unga laini.
  - picture: cook-mix
    en: Mix one big spoon of soya flour and two of maize flour with a large cup of water.
    sw: Changanya kijiko kikubwa cha unga wa soya na viwili vya mahindi na kikombe kikubwa cha maji.
  - picture: cook-stir
    en: Boil and stir for twenty minutes, until thick. Let it cool, then feed.
    sw: Chemsha ukikoroga kwa dakika ishirini, hadi uwe mzito. Uache upoe, kisha mlishe.
