id: salted-date-and-oat-bars
title: Salted date and oat bars
summary: No baking. One bar is a serving, and it survives the bottom of a pack.
category: trail
isVegetarian: true
durationMin: 15
servings: 10
kcal: 285
proteinG: 7
carbG: 45
fatG: 11
ingredients:
  - { name: medjool dates, qty: 300, unit: g, category: pantry }
  - { name: rolled oats, qty: 200, unit: g, category: grains }
  - { name: peanut butter, qty: 120, unit: g, category: pantry }
  - { name: almonds, qty: 60, unit: g, category: pantry }
  - { name: honey, qty: 3, unit: tbsp, category: pantry }
  - { name: salt, qty: 0.5, unit: tsp, category: spices }
steps:
  - Toast the oats and chopped almonds in a dry pan for 5 minutes.
  - Stone the dates and blend or chop them to a paste.
  - Warm the peanut butter, honey and salt until runny, then knead everything together.
  - Press very firmly into a lined loaf tin, chill for 2 hours, cut into bars and wrap each one.
