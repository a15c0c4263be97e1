id: guide-karamoja-main-harvest
type: foodGuide
title: { en: Food at the main harvest, sw: Chakula cha mavuno makuu }
seasons:
  - karamoja-main-harvest
ingredients: [sorghum, maize, millet, green-grams, groundnuts]
minAgeMonths: 6
costLevel: 1
slides:
  - picture: guide-karamoja-main-harvest
    en: From September to November there is sorghum, maize, millet, cowpeas, green grams, groundnuts and sunflower.
    sw: Septemba hadi Novemba kuna mtama, mahindi, ulezi, kunde, choroko, karanga na alizeti.
  - picture: recipe-groundnut-porridge
    en: Do not give sorghum alone. Add mashed green grams, or groundnut paste, to every meal.
    sw: Usimpe mtama pekee. Ongeza choroko zilizopondwa, au karanga zilizosagwa, kwenye kila mlo.
  - picture: ingredient-greens
    en: Dry green leaves in the shade and store them. Dry the grain well, and keep some for the lean months.
    sw: Kausha mboga kivulini na uzihifadhi. Kausha nafaka vizuri, na uweke akiba ya miezi ya uhaba.
  - picture: health-centre
    en: Home food does not treat a red child. Refer that child today.
    sw: Chakula cha nyumbani hakimtibu mtoto wa rangi nyekundu. Mpe rufaa leo.
