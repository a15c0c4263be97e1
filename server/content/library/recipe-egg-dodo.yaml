id: recipe-egg-dodo
type: recipe
title: { en: Egg and dodo, sw: Yai na mchicha }
seasons:
  - bimodal-first-rains
  - bimodal-first-harvest
  - bimodal-second-rains
  - karamoja-lean
  - karamoja-green-harvest
ingredients: [egg, greens, tomato, oil]
minAgeMonths: 6
costLevel: 2
slides:
  - picture: recipe-egg-dodo
    en: Egg and dodo, from six months. You need an egg, dodo leaves, a tomato and oil.
    sw: Yai na mchicha, kuanzia miezi sita. Unahitaji yai, mchicha, nyanya na mafuta.
  - picture: cook-chop
    en: Wash a handful of dodo and the tomato. Chop them finely.
    sw: Osha konzi ya mchicha na nyanya. Vikate vidogo sana.
  - picture: cook-stir
    en: Cook them in a small spoon of oil until soft. Add the beaten egg, and stir until none of it is runny.
    sw: Vipike kwa kijiko kidogo cha mafuta hadi vilainike. Ongeza yai lililopigwa, na ukoroge hadi liive kabisa.
  - picture: cook-mash
    en: Mash it for a baby. Serve warm, with soft matooke or posho.
    sw: Ponda kwa mtoto mchanga. Mpe vikiwa vuguvugu, na matoke au ugali laini.
