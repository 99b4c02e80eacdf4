id: salty-trail-mix
title: Salty trail mix
summary: Dense in calories for its weight, with no chocolate to melt.
category: trail
isVegetarian: true
durationMin: 5
servings: 8
kcal: 326
proteinG: 10
carbG: 34
fatG: 19
ingredients:
  - { name: salted peanuts, qty: 150, unit: g, category: pantry }
  - { name: almonds, qty: 100, unit: g, category: pantry }
  - { name: pumpkin seeds, qty: 60, unit: g, category: pantry }
  - { name: raisins, qty: 120, unit: g, category: pantry }
  - { name: dried apricots, qty: 100, unit: g, category: pantry }
  - { name: dried cranberries, qty: 70, unit: g, category: pantry }
steps:
  - Cut the apricots into quarters.
  - Shake everything together and bag each serving separately, so that you can see how much you have eaten.
