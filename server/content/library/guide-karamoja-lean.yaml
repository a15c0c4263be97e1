id: guide-karamoja-lean
type: foodGuide
title: { en: Food in the lean season, sw: Chakula cha msimu wa uhaba }
seasons:
  - karamoja-lean
ingredients: [greens, milk, sorghum, mukene]
minAgeMonths: 6
costLevel: 1
slides:
  - picture: guide-karamoja-lean
    en: From March to June food is short, and children can quickly become thin. Use wild greens that you know, cowpea leaves, milk and bought sorghum.
    sw: Machi hadi Juni chakula ni haba, na watoto wanaweza kukonda haraka. Tumia mboga pori unazozijua, majani ya kunde, maziwa na mtama wa kununua.
  - picture: recipe-sorghum-milk-porridge
    en: Feed the youngest children first. Add boiled milk or pounded white ants to porridge. Never give local brew, or what is left from brewing.
    sw: Walishe watoto wadogo kwanza. Ongeza maziwa yaliyochemshwa au kumbikumbi waliotwangwa kwenye uji. Usimpe pombe wala machicha yake kamwe.
  - picture: breastfeeding
    en: Keep breastfeeding, and have every child's arm measured each month.
    sw: Endelea kunyonyesha, na kila mtoto apimwe mkono kila mwezi.
  - picture: health-centre
    en: Home food does not treat a red child. Refer that child today.
    sw: Chakula cha nyumbani hakimtibu mtoto wa rangi nyekundu. Mpe rufaa leo.
