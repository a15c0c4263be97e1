id: recipe-mukene-stew
type: recipe
title: { en: Mukene stew, sw: Mchuzi wa dagaa }
seasons: all
ingredients: [mukene, tomato, onion, oil, maize]
minAgeMonths: 9
costLevel: 1
slides:
  - picture: recipe-mukene-stew
    en: Mukene stew, from nine months. You need mukene, tomato, onion, oil and maize flour.
    sw: Mchuzi wa dagaa, kuanzia miezi tisa. Unahitaji dagaa, nyanya, kitunguu, mafuta na unga wa mahindi.
  - picture: cook-pound
    en: Wash and roast a handful of mukene. Pound and sieve it, so that no bones are left.
    sw: Osha konzi ya dagaa na uwakaange. Watwange na uchekeche, ili isibaki miiba.
  - picture: cook-stir
    en: Fry the chopped onion and tomato in a small spoon of oil. Add the mukene and some water. Cook for ten minutes.
    sw: Kaanga kitunguu na nyanya kwa kijiko kidogo cha mafuta. Ongeza dagaa na maji kidogo. Pika kwa dakika kumi.
  - picture: feeding-child
    en: Serve warm, mashed with soft posho.
    sw: Mpe ukiwa vuguvugu, umepondwa na ugali laini.
