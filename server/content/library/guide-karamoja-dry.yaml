id: guide-karamoja-dry
type: foodGuide
title: { en: Food in the dry season, sw: Chakula cha kiangazi }
seasons:
  - karamoja-dry
ingredients: [sorghum, beans, greens, groundnuts, egg]
minAgeMonths: 6
costLevel: 1
slides:
  - picture: guide-karamoja-dry
    en: From December to February families live on stored sorghum, beans and dried greens. Tamarind is ripe.
    sw: Desemba hadi Februari familia hutegemea mtama, maharagwe na mboga kavu za akiba. Ukwaju umeiva.
  - picture: recipe-egg-porridge
    en: Milk is scarce when the animals move away. Add egg, groundnut paste or pounded dried greens to porridge.
    sw: Maziwa huwa haba mifugo inapohama. Ongeza yai, karanga zilizosagwa au mboga kavu zilizotwangwa kwenye uji.
  - picture: boil-water
    en: Water is scarce and often dirty. Boil the child's water, and keep a little for washing hands.
    sw: Maji ni haba na mara nyingi machafu. Chemsha maji ya mtoto, na ubakize kidogo ya kunawa mikono.
  - picture: health-centre
    en: Home food does not treat a red child. Refer that child today.
    sw: Chakula cha nyumbani hakimtibu mtoto wa rangi nyekundu. Mpe rufaa leo.
