id: apple-and-walnut-porridge
title: Apple and walnut porridge
summary: Hot, sweet and mostly carbohydrate, for the morning of a long run or ruck.
category: breakfast
isVegetarian: true
durationMin: 12
servings: 2
kcal: 654
proteinG: 23
carbG: 100
fatG: 21
ingredients:
  - { name: rolled oats, qty: 140, unit: g, category: grains }
  - { name: milk, qty: 600, unit: ml, category: dairy }
  - { name: apples, qty: 1, category: produce }
  - { name: walnuts, qty: 30, unit: g, category: pantry }
  - { name: raisins, qty: 40, unit: g, category: pantry }
  - { name: maple syrup, qty: 1, unit: tbsp, category: pantry }
  - { name: cinnamon, qty: 1, unit: tsp, category: spices }
  - { name: salt, category: spices }
steps:
  - Grate half the apple and dice the rest.
  - Simmer the oats, milk, grated apple, raisins, cinnamon and a pinch of salt for 6 minutes, stirring often.
  - Top with the diced apple, broken walnuts and syrup.
