id: mustard-pork-with-sweet-potato-mash
title: Mustard pork with sweet potato mash
summary: Lean tenderloin in a maple and mustard glaze.
category: dinner
durationMin: 40
servings: 3
kcal: 623
proteinG: 46
carbG: 78
fatG: 15
ingredients:
  - { name: pork tenderloin, qty: 550, unit: g, category: protein }
  - { name: sweet potatoes, qty: 900, unit: g, category: produce }
  - { name: green beans, qty: 350, unit: g, category: produce }
  - { name: mustard, qty: 2, unit: tbsp, category: pantry }
  - { name: maple syrup, qty: 2, unit: tbsp, category: pantry }
  - { name: butter, qty: 20, unit: g, category: dairy }
  - { name: olive oil, qty: 1, unit: tbsp, category: pantry }
  - { name: dried thyme, qty: 1, unit: tsp, category: spices }
  - { name: salt, category: spices }
  - { name: black pepper, category: spices }
steps:
  - Heat the oven to 200 °C (400 °F). Peel and chop the sweet potatoes and boil them for 15 minutes.
  - Season the pork and brown it all over in the oil in an ovenproof pan.
  - Coat it with the mustard, syrup and thyme. Roast for about 15 minutes, to 63 °C (145 °F), then rest it for 5.
  - Boil the beans for 4 minutes. Mash the sweet potatoes with the butter and salt.
  - Slice the pork and pour the pan juices over it.
