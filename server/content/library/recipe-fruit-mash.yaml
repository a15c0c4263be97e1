id: recipe-fruit-mash
type: recipe
title: { en: Fruit mash, sw: Matunda yaliyopondwa }
seasons:
  - bimodal-dry
  - bimodal-first-rains
  - bimodal-first-harvest
  - bimodal-second-rains
  - bimodal-second-harvest
ingredients: [avocado, banana, pawpaw]
minAgeMonths: 6
costLevel: 1
slides:
  - picture: recipe-fruit-mash
    en: Fruit mash, a snack from six months. You need avocado, and ripe banana or pawpaw.
    sw: Matunda yaliyopondwa, kitafunwa kuanzia miezi sita. Unahitaji parachichi, na ndizi mbivu au papai.
  - picture: wash-hands
    en: Wash your hands with soap. Wash the fruit in safe water.
    sw: Nawa mikono kwa sabuni. Osha matunda kwa maji salama.
  - picture: cook-chop
    en: Peel the fruit and take out all the seeds.
    sw: Menya matunda na utoe mbegu zote.
  - picture: cook-mash
    en: Mash two big spoons of each until smooth. Add no sugar. Feed it at once.
    sw: Ponda vijiko viwili vikubwa vya kila tunda hadi viwe laini. Usiweke sukari. Mlishe mara moja.
