id: recipe-pumpkin-mash
type: recipe
title: { en: Pumpkin mash, sw: Boga lililopondwa }
seasons:
  - bimodal-first-harvest
  - bimodal-second-harvest
  - karamoja-green-harvest
  - karamoja-main-harvest
ingredients: [pumpkin, milk]
minAgeMonths: 6
costLevel: 1
slides:
  - picture: recipe-pumpkin-mash
    en: Pumpkin mash, from six months. You need a slice of pumpkin and some milk.
    sw: Boga lililopondwa, kuanzia miezi sita. Unahitaji kipande cha boga na maziwa kidogo.
  - picture: cook-chop
    en: Peel the pumpkin, take out the seeds, and cut it small.
    sw: Menya boga, toa mbegu, na ulikate vipande vidogo.
  - picture: cook-boil
    en: Cook it in a little water until soft. Boil the milk in another pot.
    sw: Lipike kwa maji kidogo hadi lilainike. Chemsha maziwa kwenye sufuria nyingine.
  - picture: cook-mash
    en: Mash the pumpkin with four big spoons of the milk. Let it cool, then feed.
    sw: Ponda boga na vijiko vinne vikubwa vya maziwa. Acha lipoe, kisha mlishe.
