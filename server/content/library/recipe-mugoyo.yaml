id: recipe-mugoyo
type: recipe
title: { en: Mugoyo, sw: Mugoyo }
seasons:
  - bimodal-dry
  - bimodal-first-harvest
  - bimodal-second-rains
  - bimodal-second-harvest
ingredients: [sweet-potato, beans]
minAgeMonths: 6
costLevel: 1
slides:
  - picture: recipe-mugoyo
    en: Mugoyo, from six months. You need sweet potato and beans.
    sw: Mugoyo, kuanzia miezi sita. Unahitaji viazi vitamu na maharagwe.
  - picture: cook-soak
    en: Soak a handful of beans overnight. For a baby, rub off the skins.
    sw: Loweka konzi ya maharagwe usiku kucha. Kwa mtoto mchanga, ondoa maganda.
  - picture: cook-boil
    en: Boil the beans until soft. Add one peeled sweet potato, and cook until it breaks easily.
    sw: Chemsha maharagwe hadi yalainike. Ongeza kiazi kimoja kilichomenywa, na upike hadi kivunjike kwa urahisi.
  - picture: cook-mash
    en: Mash them together with some of the cooking water. Let it cool, then feed.
    sw: Viponde pamoja na maji kidogo ya kupikia. Acha vipoe, kisha mlishe.
