id: recipe-cassava-odii
type: recipe
title: { en: Cassava and odii, sw: Muhogo na odii }
seasons:
  - bimodal-dry
  - bimodal-first-rains
  - bimodal-second-rains
ingredients: [cassava, groundnuts, simsim]
minAgeMonths: 12
costLevel: 1
slides:
  - picture: recipe-cassava-odii
    en: Cassava and odii, from one year. You need sweet cassava, groundnuts and simsim. Never use bitter cassava.
    sw: Muhogo na odii, kuanzia mwaka mmoja. Unahitaji muhogo mtamu, karanga na ufuta. Usitumie muhogo mchungu kamwe.
  - picture: cook-boil
    en: Peel the cassava and boil it until it is soft right through. Pour the water away.
    sw: Menya muhogo na uuchemshe hadi ulainike kabisa. Mwaga maji yake.
  - picture: cook-pound
    en: Roast clean groundnuts and simsim, and pound them to a smooth paste.
    sw: Kaanga karanga safi na ufuta, na uvitwange viwe laini.
  - picture: cook-mash
    en: Thin the paste with boiled water, because thick paste can choke. Mash it with the cassava.
    sw: Lainisha odii kwa maji yaliyochemshwa, kwa sababu ikiwa nzito inaweza kukaba. Iponde pamoja na muhogo.
