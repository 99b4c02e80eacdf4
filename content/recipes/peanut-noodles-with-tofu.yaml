id: peanut-noodles-with-tofu
title: Peanut noodles with tofu
summary: Crisp tofu and raw vegetables in a sharp peanut sauce. Good hot or cold.
category: lunch
isVegetarian: true
durationMin: 25
servings: 3
kcal: 664
proteinG: 37
carbG: 73
fatG: 28
ingredients:
  - { name: firm tofu, qty: 350, unit: g, category: protein }
  - { name: egg noodles, qty: 210, unit: g, category: grains }
  - { name: cabbage, qty: 200, unit: g, category: produce }
  - { name: carrots, qty: 2, category: produce }
  - { name: peanut butter, qty: 60, unit: g, category: pantry }
  - { name: soy sauce, qty: 3, unit: tbsp, category: pantry }
  - { name: honey, qty: 1, unit: tbsp, category: pantry }
  - { name: limes, qty: 1, category: produce }
  - { name: vegetable oil, qty: 1, unit: tbsp, category: pantry }
  - { name: chilli flakes, category: spices }
steps:
  - Press the tofu dry in a clean towel, cube it, and fry it in the oil for 10 minutes, until golden all over.
  - Boil the noodles, keeping a cup of their water when you drain them.
  - Whisk the peanut butter, soy sauce, honey, lime juice and chilli with enough noodle water to make a smooth sauce.
  - Toss the noodles with the sauce, shredded cabbage, grated carrots and tofu.
