# The picture of an ingredient is pictures/ingredient-<key>.svg.
avocado: { en: Avocado, sw: Parachichi }
banana: { en: Ripe banana, sw: Ndizi mbivu }
beans: { en: Beans, sw: Maharagwe }
carrot: { en: Carrot, sw: Karoti }
cassava: { en: Sweet cassava, sw: Muhogo mtamu }
egg: { en: Egg, sw: Yai }
ghee: { en: Ghee, sw: Samli }
green-grams: { en: Green grams, sw: Choroko }
greens: { en: Green leaves, sw: Mboga za majani }
groundnuts: { en: Groundnuts, sw: Karanga }
irish-potato: { en: Irish potato, sw: Viazi mviringo }
liver: { en: Liver, sw: Maini }
maize: { en: Maize, sw: Mahindi }
mango: { en: Mango, sw: Embe }
matooke: { en: Matooke, sw: Matoke }
milk: { en: Milk, sw: Maziwa }
millet: { en: Millet, sw: Ulezi }
mukene: { en: Mukene, sw: Dagaa }
oil: { en: Oil, sw: Mafuta }
onion: { en: Onion, sw: Kitunguu }
pawpaw: { en: Pawpaw, sw: Papai }
pigeon-peas: { en: Pigeon peas, sw: Mbaazi }
pumpkin: { en: Pumpkin, sw: Boga }
rice: { en: Rice, sw: Mchele }
simsim: { en: Simsim, sw: Ufuta }
sorghum: { en: Sorghum, sw: Mtama }
soya: { en: Soya, sw: Soya }
sweet-potato: { en: Sweet potato, sw: Viazi vitamu }
tomato: { en: Tomato, sw: Nyanya }
