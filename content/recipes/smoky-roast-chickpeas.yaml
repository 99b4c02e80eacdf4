id: smoky-roast-chickpeas
title: Smoky roast chickpeas
summary: A salty, crunchy snack for the truck or the desk.
category: snack
isVegetarian: true
durationMin: 40
servings: 4
kcal: 201
proteinG: 9
carbG: 28
fatG: 7
ingredients:
  - { name: 'canned chickpeas, drained', qty: 480, unit: g, category: pantry }
  - { name: olive oil, qty: 1, unit: tbsp, category: pantry }
  - { name: smoked paprika, qty: 2, unit: tsp, category: spices }
  - { name: garlic powder, qty: 0.5, unit: tsp, category: spices }
  - { name: salt, category: spices }
steps:
  - Heat the oven to 200 °C (400 °F). Rub the chickpeas very dry in a towel.
  - Toss them with the oil and roast for 30 to 35 minutes, shaking the tray twice, until they rattle.
  - Toss with the spices and salt while hot, and cool them uncovered so that they stay crisp.
