id: guide-bimodal-first-harvest
type: foodGuide
title: { en: Food at the first harvest, sw: Chakula cha mavuno ya kwanza }
seasons:
  - bimodal-first-harvest
ingredients: [beans, maize, groundnuts, millet, matooke, sweet-potato, pumpkin, mango]
minAgeMonths: 6
costLevel: 1
slides:
  - picture: guide-bimodal-first-harvest
    en: From June to August there is plenty. Fresh beans, maize, groundnuts, millet, matooke, sweet potato and pumpkin cost little. Mangoes last until July.
    sw: Juni hadi Agosti chakula ni kingi. Maharagwe mabichi, mahindi, karanga, ulezi, matoke, viazi vitamu na maboga ni bei nafuu. Maembe yapo hadi Julai.
  - picture: food-groups
    en: Give five kinds of food every day. Fresh beans cook quickly and mash well for a baby.
    sw: Mpe aina tano za chakula kila siku. Maharagwe mabichi huiva haraka na hupondeka vizuri kwa mtoto.
  - picture: ingredient-groundnuts
    en: Dry the harvest on a sheet, not on bare ground. Keep beans and groundnuts for the children before you sell.
    sw: Anika mavuno kwenye turubai, si ardhini. Wawekee watoto maharagwe na karanga kabla ya kuuza.
  - picture: health-centre
    en: Home food does not treat a red child. Refer that child today.
    sw: Chakula cha nyumbani hakimtibu mtoto wa rangi nyekundu. Mpe rufaa leo.
