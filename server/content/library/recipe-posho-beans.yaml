id: recipe-posho-beans
type: recipe
title: { en: Soft posho and beans, sw: Ugali laini na maharagwe }
seasons: all
ingredients: [maize, beans, greens, oil]
minAgeMonths: 9
costLevel: 1
slides:
  - picture: recipe-posho-beans
    en: Soft posho and beans, from nine months. You need maize flour, beans, green leaves and oil.
    sw: Ugali laini na maharagwe, kuanzia miezi tisa. Unahitaji unga wa mahindi, maharagwe, mboga za majani na mafuta.
  - picture: cook-boil
    en: Boil soaked beans until very soft. Add chopped leaves and a small spoon of oil for the last five minutes.
    sw: Chemsha maharagwe yaliyolowekwa hadi yalainike sana. Ongeza mboga zilizokatwa na kijiko kidogo cha mafuta dakika tano za mwisho.
  - picture: cook-stir
    en: Cook the posho with more water than usual, so that it stays soft.
    sw: Pika ugali kwa maji mengi kuliko kawaida, ili uwe laini.
  - picture: cook-mash
    en: Mash the beans into the posho. Give the beans themselves, not only the soup.
    sw: Ponda maharagwe pamoja na ugali. Mpe maharagwe yenyewe, si mchuzi tu.
