id: peanut-butter-overnight-oats
title: Peanut butter overnight oats
summary: Made the night before and eaten cold, for mornings that start in the dark.
category: breakfast
isVegetarian: true
durationMin: 5
servings: 2
kcal: 739
proteinG: 34
carbG: 104
fatG: 24
ingredients:
  - { name: rolled oats, qty: 140, unit: g, category: grains }
  - { name: milk, qty: 300, unit: ml, category: dairy }
  - { name: low-fat Greek yogurt, qty: 250, unit: g, category: dairy }
  - { name: peanut butter, qty: 40, unit: g, category: pantry }
  - { name: chia seeds, qty: 20, unit: g, category: pantry }
  - { name: honey, qty: 1, unit: tbsp, category: pantry }
  - { name: bananas, qty: 2, category: produce }
  - { name: salt, category: spices }
steps:
  - Whisk the milk, yogurt, peanut butter, honey and a pinch of salt until smooth.
  - Stir in the oats and chia seeds, and divide between jars.
  - Cover and chill for at least 6 hours. They keep for 3 days.
  - Slice a banana over each jar just before you eat it.
