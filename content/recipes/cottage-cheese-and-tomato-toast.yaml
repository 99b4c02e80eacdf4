id: cottage-cheese-and-tomato-toast
title: Cottage cheese and tomato toast
summary: A savoury bite for the afternoon or before bed.
category: snack
isVegetarian: true
durationMin: 5
servings: 1
kcal: 357
proteinG: 28
carbG: 39
fatG: 11
ingredients:
  - { name: wholemeal bread slices, qty: 2, category: grains }
  - { name: cottage cheese, qty: 150, unit: g, category: dairy }
  - { name: tomatoes, qty: 100, unit: g, category: produce }
  - { name: pumpkin seeds, qty: 10, unit: g, category: pantry }
  - { name: salt, category: spices }
  - { name: black pepper, category: spices }
steps:
  - Toast the bread, and toast the seeds in a dry pan until they start to pop.
  - Spread on the cottage cheese, add the sliced tomatoes and the seeds, and season well.
