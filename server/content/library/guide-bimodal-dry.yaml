id: guide-bimodal-dry
type: foodGuide
title: { en: Food in the dry season, sw: Chakula cha kiangazi }
seasons:
  - bimodal-dry
ingredients: [beans, maize, millet, groundnuts, simsim, cassava, sweet-potato]
minAgeMonths: 6
costLevel: 1
slides:
  - picture: guide-bimodal-dry
    en: In January and February the stores are full. Dry beans, maize, millet, groundnuts, simsim, cassava and sweet potato cost little.
    sw: Januari na Februari maghala yamejaa. Maharagwe makavu, mahindi, ulezi, karanga, ufuta, muhogo na viazi vitamu ni bei nafuu.
  - picture: recipe-groundnut-porridge
    en: Add groundnut or simsim paste to porridge. Green leaves are few, so give pawpaw or orange sweet potato.
    sw: Ongeza karanga au ufuta uliosagwa kwenye uji. Mboga ni chache, kwa hiyo mpe papai au viazi lishe.
  - picture: mouldy-maize
    isWarning: true
    en: Throw away mouldy grain. Keep the rest dry and off the floor, to last through the rains.
    sw: Tupa nafaka yenye ukungu. Hifadhi iliyobaki mahali pakavu juu ya sakafu, itoshe msimu wa mvua.
  - picture: health-centre
    en: Home food does not treat a red child. Refer that child today.
    sw: Chakula cha nyumbani hakimtibu mtoto wa rangi nyekundu. Mpe rufaa leo.
