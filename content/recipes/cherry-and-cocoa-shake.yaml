id: cherry-and-cocoa-shake
title: Cherry and cocoa shake
summary: Cold and easy to get down when you have finished training and cannot face food.
category: snack
isVegetarian: true
durationMin: 5
servings: 1
kcal: 437
proteinG: 29
carbG: 64
fatG: 11
ingredients:
  - { name: milk, qty: 300, unit: ml, category: dairy }
  - { name: low-fat Greek yogurt, qty: 150, unit: g, category: dairy }
  - { name: frozen sour cherries, qty: 120, unit: g, category: other }
  - { name: bananas, qty: 1, category: produce }
  - { name: cocoa powder, qty: 1, unit: tbsp, category: pantry }
steps:
  - Put the milk in the blender first, then everything else.
  - Blend for a minute, and thin it with water if you like.
