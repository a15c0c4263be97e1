id: guide-bimodal-second-harvest
type: foodGuide
title: { en: Food at the second harvest, sw: Chakula cha mavuno ya pili }
seasons:
  - bimodal-second-harvest
ingredients: [beans, maize, groundnuts, mango, egg]
minAgeMonths: 6
costLevel: 1
slides:
  - picture: guide-bimodal-second-harvest
    en: In November and December, beans, maize and groundnuts cost little. Mangoes and pineapples are ripe, and there are grasshoppers.
    sw: Novemba na Desemba, maharagwe, mahindi na karanga ni bei nafuu. Maembe na mananasi yameiva, na kuna senene.
  - picture: cook-pound
    en: Whole grasshoppers and nuts can choke a child. Cook them, pound them finely, and add them to porridge.
    sw: Senene na karanga nzima zinaweza kumkaba mtoto. Zipike, uzitwange laini, na uongeze kwenye uji.
  - picture: soda-and-tea
    isWarning: true
    en: At feasts, give no soda to a small child. Give mashed mango, or buy an egg instead.
    sw: Wakati wa sikukuu, usimpe mtoto mdogo soda. Mpe embe lililopondwa, au nunua yai badala yake.
  - picture: health-centre
    en: Home food does not treat a red child. Refer that child today.
    sw: Chakula cha nyumbani hakimtibu mtoto wa rangi nyekundu. Mpe rufaa leo.
