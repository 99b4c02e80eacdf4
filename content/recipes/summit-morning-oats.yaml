id: summit-morning-oats
title: Summit morning oats
summary: Works with hot water, or soaked cold overnight when you leave before dawn.
category: trail
isVegetarian: true
durationMin: 5
servings: 1
kcal: 818
proteinG: 26
carbG: 118
fatG: 30
ingredients:
  - { name: rolled oats, qty: 90, unit: g, category: grains }
  - { name: whole milk powder, qty: 40, unit: g, category: dairy }
  - { name: dried cranberries, qty: 30, unit: g, category: pantry }
  - { name: walnuts, qty: 20, unit: g, category: pantry }
  - { name: brown sugar, qty: 1, unit: tbsp, category: pantry }
  - { name: cinnamon, qty: 0.5, unit: tsp, category: spices }
  - { name: salt, category: spices }
steps:
  - At home, pulse the oats briefly in a blender so that they soften faster, then bag them with everything else.
  - In camp, stir in a mug of boiling water for each serving and cover for 4 minutes.
