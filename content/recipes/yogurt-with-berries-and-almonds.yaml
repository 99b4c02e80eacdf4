id: yogurt-with-berries-and-almonds
title: Yogurt with berries and almonds
summary: More than 25 g of protein with nothing to cook.
category: snack
isVegetarian: true
durationMin: 3
servings: 1
kcal: 358
proteinG: 29
carbG: 36
fatG: 13
ingredients:
  - { name: low-fat Greek yogurt, qty: 250, unit: g, category: dairy }
  - { name: blueberries, qty: 100, unit: g, category: produce }
  - { name: almonds, qty: 15, unit: g, category: pantry }
  - { name: honey, qty: 0.5, unit: tbsp, category: pantry }
steps:
  - Crush half the blueberries with a fork and swirl them through the yogurt.
  - Top with the rest, the chopped almonds and the honey.
