id: recipe-lapena
type: recipe
title: { en: Lapena, sw: Mbaazi za ufuta }
seasons:
  - bimodal-dry
  - bimodal-second-harvest
  - karamoja-main-harvest
  - karamoja-dry
ingredients: [pigeon-peas, simsim]
minAgeMonths: 6
costLevel: 1
slides:
  - picture: recipe-lapena
    en: Lapena, from six months. You need pigeon peas and simsim paste.
    sw: Mbaazi za ufuta, kuanzia miezi sita. Unahitaji mbaazi na ufuta uliosagwa.
  - picture: cook-soak
    en: Soak a handful of peas overnight, and rub off the skins.
    sw: Loweka konzi ya mbaazi usiku kucha, na uondoe maganda.
  - picture: cook-stir
    en: Boil until very soft. Stir in a big spoon of paste, and cook for five more minutes.
    sw: Chemsha hadi zilainike sana. Koroga kijiko kikubwa cha ufuta, na upike dakika tano zaidi.
  - picture: cook-mash
    en: Mash until smooth. Serve warm, with soft posho or sweet potato.
    sw: Ponda hadi ziwe laini. Mpe zikiwa vuguvugu, na ugali laini au viazi vitamu.
