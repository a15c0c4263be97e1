id: recipe-liver-potato
type: recipe
title: { en: Liver and potato mash, sw: Maini na viazi }
seasons: all
ingredients: [liver, irish-potato, tomato]
minAgeMonths: 6
costLevel: 3
slides:
  - picture: recipe-liver-potato
    en: Liver and potato mash, from six months. You need a little liver, an Irish potato and a tomato.
    sw: Maini na viazi, kuanzia miezi sita. Unahitaji maini kidogo, kiazi mviringo na nyanya.
  - picture: cook-chop
    en: Take a piece of liver the size of your thumb. Chop it finely, then wash the knife and your hands.
    sw: Chukua kipande cha ini cha ukubwa wa kidole gumba. Kikate vidogo sana, kisha osha kisu na mikono yako.
  - picture: cook-boil
    en: Boil it with the peeled potato and the tomato, until no pink is left.
    sw: Kichemshe na kiazi kilichomenywa na nyanya, hadi kiive kabisa.
  - picture: cook-mash
    en: Mash until smooth and let it cool. Give liver only once a week.
    sw: Ponda hadi viwe laini na uache vipoe. Mpe maini mara moja tu kwa wiki.
