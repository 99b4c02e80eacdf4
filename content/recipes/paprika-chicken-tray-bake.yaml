id: paprika-chicken-tray-bake
title: Paprika chicken tray bake
summary: Ten minutes of chopping, and then the oven does the rest.
category: dinner
durationMin: 50
servings: 4
kcal: 651
proteinG: 52
carbG: 66
fatG: 20
ingredients:
  - { name: chicken thighs, qty: 800, unit: g, category: protein }
  - { name: potatoes, qty: 1200, unit: g, category: produce }
  - { name: red peppers, qty: 2, category: produce }
  - { name: onions, qty: 2, category: produce }
  - { name: low-fat Greek yogurt, qty: 200, unit: g, category: dairy }
  - { name: olive oil, qty: 3, unit: tbsp, category: pantry }
  - { name: smoked paprika, qty: 4, unit: tsp, category: spices }
  - { name: garlic powder, qty: 1, unit: tsp, category: spices }
  - { name: lemons, qty: 1, category: produce }
  - { name: salt, category: spices }
steps:
  - Heat the oven to 220 °C (425 °F). Cut the potatoes into chunks, toss them with half the oil and some salt, and roast for 15 minutes.
  - Coat the boneless, skinless thighs, sliced peppers and onion wedges in the rest of the oil, the spices and salt.
  - Add them to the tray and roast for 25 minutes, until the chicken reaches 74 °C (165 °F).
  - Stir the lemon juice into the yogurt and spoon it over.
