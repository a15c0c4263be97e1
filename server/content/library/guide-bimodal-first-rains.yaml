id: guide-bimodal-first-rains
type: foodGuide
title: { en: Food in the first rains, sw: Chakula cha mvua za kwanza }
seasons:
  - bimodal-first-rains
ingredients: [greens, cassava, avocado, milk, mukene]
minAgeMonths: 6
costLevel: 1
slides:
  - picture: guide-bimodal-first-rains
    en: From March to May the stores run low, and children can become thin. Green leaves, sweet cassava, avocado and milk cost little.
    sw: Machi hadi Mei akiba hupungua, na watoto wanaweza kukonda. Mboga za majani, muhogo mtamu, parachichi na maziwa ni bei nafuu.
  - picture: recipe-egg-dodo
    en: Give dodo, nakati or pumpkin leaves every day. Cassava alone is not enough. Add mukene, egg or pounded white ants.
    sw: Mpe mchicha, nakati au majani ya maboga kila siku. Muhogo pekee hautoshi. Ongeza dagaa, yai au kumbikumbi waliotwangwa.
  - picture: boil-water
    en: Rain washes dirt into wells. Boil all drinking water, and all milk.
    sw: Mvua hupeleka uchafu visimani. Chemsha maji yote ya kunywa, na maziwa yote.
  - picture: health-centre
    en: Home food does not treat a red child. Refer that child today.
    sw: Chakula cha nyumbani hakimtibu mtoto wa rangi nyekundu. Mpe rufaa leo.
