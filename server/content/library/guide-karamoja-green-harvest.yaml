id: guide-karamoja-green-harvest
type: foodGuide
title: { en: Food at the green harvest, sw: Chakula cha mavuno mabichi }
seasons:
  - karamoja-green-harvest
ingredients: [maize, pumpkin, beans, greens, milk]
minAgeMonths: 6
costLevel: 1
slides:
  - picture: guide-karamoja-green-harvest
    en: In July and August the first food is ready. There is green maize, pumpkin, fresh beans, green leaves and milk.
    sw: Julai na Agosti chakula cha kwanza kiko tayari. Kuna mahindi mabichi, maboga, maharagwe mabichi, mboga za majani na maziwa.
  - picture: recipe-pumpkin-mash
    en: Children need to gain weight after the lean months. Give an extra meal of pumpkin with boiled milk, or mashed beans.
    sw: Watoto wanahitaji kuongeza uzito baada ya miezi ya uhaba. Wape mlo wa ziada wa boga na maziwa yaliyochemshwa, au maharagwe yaliyopondwa.
  - picture: whole-nuts
    isWarning: true
    en: Whole maize kernels can choke a small child. Grate or pound them, and cook them soft.
    sw: Punje nzima za mahindi zinaweza kumkaba mtoto mdogo. Zikune au uzitwange, na uzipike zilainike.
  - picture: health-centre
    en: Home food does not treat a red child. Refer that child today.
    sw: Chakula cha nyumbani hakimtibu mtoto wa rangi nyekundu. Mpe rufaa leo.
