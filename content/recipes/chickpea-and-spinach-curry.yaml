id: chickpea-and-spinach-curry
title: Chickpea and spinach curry
summary: Made almost entirely from the cupboard, and better the next day.
category: dinner
isVegetarian: true
durationMin: 30
servings: 4
kcal: 669
proteinG: 21
carbG: 105
fatG: 20
ingredients:
  - { name: 'canned chickpeas, drained', qty: 720, unit: g, category: pantry }
  - { name: long-grain rice, qty: 260, unit: g, category: grains }
  - { name: canned tomatoes, qty: 400, unit: g, category: pantry }
  - { name: coconut milk, qty: 200, unit: ml, category: pantry }
  - { name: spinach, qty: 200, unit: g, category: produce }
  - { name: onions, qty: 1, category: produce }
  - { name: garlic cloves, qty: 3, category: produce }
  - { name: fresh ginger, qty: 20, unit: g, category: produce }
  - { name: vegetable oil, qty: 1, unit: tbsp, category: pantry }
  - { name: curry powder, qty: 6, unit: tsp, category: spices }
  - { name: salt, category: spices }
steps:
  - Fry the chopped onion in the oil for 7 minutes, until golden. Add the grated garlic and ginger and the curry powder for 1 minute.
  - Add the tomatoes, coconut milk and chickpeas, and simmer for 15 minutes while you boil the rice.
  - Crush some of the chickpeas to thicken the sauce, wilt in the spinach, and salt to taste.
