id: recipe-egg-porridge
type: recipe
title: { en: Egg porridge, sw: Uji wa yai }
seasons: all
ingredients: [millet, egg]
minAgeMonths: 6
costLevel: 2
slides:
  - picture: recipe-egg-porridge
    en: Egg porridge, from six months. You need millet flour and one egg.
    sw: Uji wa yai, kuanzia miezi sita. Unahitaji unga wa ulezi na yai moja.
  - picture: cook-boil
    en: Mix two big spoons of flour with a cup of water. Boil for ten minutes.
    sw: Changanya vijiko viwili vikubwa vya unga na kikombe cha maji. Chemsha kwa dakika kumi.
  - picture: cook-stir
    en: Beat the egg and stir it in. Boil for five more minutes, so that it is cooked right through.
    sw: Piga yai na ulikoroge ndani. Chemsha dakika tano zaidi, ili liive kabisa.
  - picture: feeding-child
    en: Let it cool, and feed it fresh.
    sw: Uache upoe, na umlishe ukiwa mpya.
