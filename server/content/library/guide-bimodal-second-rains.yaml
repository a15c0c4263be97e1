id: guide-bimodal-second-rains
type: foodGuide
title: { en: Food in the second rains, sw: Chakula cha mvua za pili }
seasons:
  - bimodal-second-rains
ingredients: [greens, beans, maize, cassava, sweet-potato]
minAgeMonths: 6
costLevel: 1
slides:
  - picture: guide-bimodal-second-rains
    en: In September and October green leaves are plentiful again. Use them with stored beans and maize, sweet cassava and sweet potato.
    sw: Septemba na Oktoba mboga za majani ni nyingi tena. Zitumie pamoja na maharagwe na mahindi ya akiba, muhogo mtamu na viazi vitamu.
  - picture: recipe-posho-beans
    en: Add a handful of chopped leaves and a small spoon of oil to the child's meal.
    sw: Ongeza konzi ya mboga zilizokatwa na kijiko kidogo cha mafuta kwenye mlo wa mtoto.
  - picture: feeding-child
    en: Garden work is heavy now. Agree who will feed the child, so that no meal is missed.
    sw: Kazi za shamba ni nyingi sasa. Kubalianeni nani atamlisha mtoto, ili asikose mlo.
  - picture: health-centre
    en: Home food does not treat a red child. Refer that child today.
    sw: Chakula cha nyumbani hakimtibu mtoto wa rangi nyekundu. Mpe rufaa leo.
