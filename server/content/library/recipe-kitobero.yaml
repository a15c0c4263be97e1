id: recipe-kitobero
type: recipe
title: { en: Kitobero with matooke, sw: Kitobero cha matoke }
seasons:
  - bimodal-first-rains
  - bimodal-first-harvest
  - bimodal-second-rains
  - bimodal-second-harvest
ingredients: [matooke, beans, mukene, greens]
minAgeMonths: 6
costLevel: 1
slides:
  - picture: recipe-kitobero
    en: Kitobero, from six months. You need matooke, beans, mukene powder and green leaves.
    sw: Kitobero, kuanzia miezi sita. Unahitaji matoke, maharagwe, unga wa dagaa na mboga za majani.
  - picture: cook-soak
    en: Soak a handful of beans overnight, and rub off the skins.
    sw: Loweka konzi ya maharagwe usiku kucha, na uondoe maganda.
  - picture: cook-boil
    en: Boil the beans until soft. Add one peeled matooke, a small spoon of mukene and chopped leaves. Cook until all is soft.
    sw: Chemsha maharagwe hadi yalainike. Ongeza toke moja lililomenywa, kijiko kidogo cha dagaa na mboga zilizokatwa. Pika hadi vyote vilainike.
  - picture: cook-mash
    en: Mash until smooth. Let it cool, then feed.
    sw: Ponda hadi kiwe laini. Kiache kipoe, kisha mlishe.
