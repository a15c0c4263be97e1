id: recipe-boo-kalo
type: recipe
title: { en: Boo with soft kalo, sw: Majani ya kunde na ugali wa ulezi }
seasons:
  - bimodal-first-rains
  - bimodal-second-rains
  - karamoja-lean
  - karamoja-green-harvest
ingredients: [greens, groundnuts, millet]
minAgeMonths: 9
costLevel: 1
slides:
  - picture: recipe-boo-kalo
    en: Boo with soft kalo, from nine months. You need cowpea leaves, groundnut paste and millet flour.
    sw: Majani ya kunde na ugali wa ulezi, kuanzia miezi tisa. Unahitaji majani ya kunde, karanga zilizosagwa na unga wa ulezi.
  - picture: cook-chop
    en: Pick young leaves. Wash them well and chop them finely.
    sw: Chuma majani machanga. Yaoshe vizuri na uyakate vidogo sana.
  - picture: cook-boil
    en: Boil the leaves until soft. Stir in a big spoon of paste, and cook for five more minutes.
    sw: Chemsha majani hadi yalainike. Koroga kijiko kikubwa cha karanga, na upike dakika tano zaidi.
  - picture: cook-stir
    en: Cook the millet flour into soft kalo. Give small pieces, mashed in the sauce.
    sw: Pika ugali laini wa ulezi. Mpe vipande vidogo, vilivyopondwa kwenye mchuzi.
