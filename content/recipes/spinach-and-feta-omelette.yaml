id: spinach-and-feta-omelette
title: Spinach and feta omelette
summary: Three eggs, a pile of greens and toast, in the time it takes to make coffee.
category: breakfast
isVegetarian: true
durationMin: 10
servings: 1
kcal: 505
proteinG: 33
carbG: 32
fatG: 27
ingredients:
  - { name: eggs, qty: 3, category: protein }
  - { name: spinach, qty: 60, unit: g, category: produce }
  - { name: feta, qty: 30, unit: g, category: dairy }
  - { name: wholemeal bread slices, qty: 2, category: grains }
  - { name: butter, qty: 5, unit: g, category: dairy }
  - { name: salt, category: spices }
  - { name: black pepper, category: spices }
steps:
  - Beat the eggs with a little salt and pepper, and put the bread on to toast.
  - Melt the butter in a non-stick pan over medium heat and wilt the spinach in it.
  - Pour in the eggs and draw the edges to the middle until almost set.
  - Crumble the feta over one half, fold, and cook for 30 seconds more. Serve with the toast.
