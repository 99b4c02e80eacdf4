id: cottage-cheese-pancakes
title: Cottage cheese pancakes
summary: A blender batter of oats, eggs and cottage cheese that cooks up soft and filling.
category: breakfast
isVegetarian: true
durationMin: 20
servings: 2
kcal: 571
proteinG: 31
carbG: 73
fatG: 18
ingredients:
  - { name: rolled oats, qty: 120, unit: g, category: grains }
  - { name: cottage cheese, qty: 250, unit: g, category: dairy }
  - { name: eggs, qty: 3, category: protein }
  - { name: baking powder, qty: 2, unit: tsp, category: pantry }
  - { name: cinnamon, qty: 0.5, unit: tsp, category: spices }
  - { name: butter, qty: 10, unit: g, category: dairy }
  - { name: blueberries, qty: 150, unit: g, category: produce }
  - { name: maple syrup, qty: 2, unit: tbsp, category: pantry }
steps:
  - Blend the oats to a flour. Add the cottage cheese, eggs, baking powder and cinnamon, and blend until smooth.
  - Rest the batter for 5 minutes so that it thickens.
  - Butter a pan over medium-low heat and cook palm-sized pancakes for about 2 minutes a side.
  - Stack them with the blueberries and syrup.
