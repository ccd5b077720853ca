// Leaves whose lobes and main veins spread from the top of the stalk.
export default {
  'field-maple': {
    margin:
      '0,0 7,-5 19,-8 32,-7 41,-2 40,4 33,10 29,15^ 41,18 51,24 53,29 51,33^ 58,42 61,52 56,56 45,55^ 41,58 35,56 25,48 16,44 15,51 21,63 24,73 21,77 15,78^ 11,88 5,97.5 0,100',
    veins: { ribTips: '58,53 39,-1' },
    stalk: { length: 55, color: '#B0704A', width: 2.5 },
    face: { color: '#4C8A32', gloss: 0.3, quilting: 0.6 }
  },
  'norway-maple': {
    margin:
      '0,0 7,-6 18,-9 27,-10 34,-14^ 35,-8 43,-4 58,-2^ 47,4 39,12 39,18 52,22 70,24^ 62,30 61,37 66,47 77,60^ 62,57 52,58 48,62 46,70^ 39,58 28,49 21,49 20,57 24,68 33,80^ 23,78 17,80 16,88^ 10,88 5,93 0,105',
    veins: { ribTips: '75,58.5 56,-1.8' },
    stalk: { length: 66, color: '#B26A42', width: 2.6 },
    face: { color: '#589B33', gloss: 0.45, quilting: 0.5 }
  },
  sycamore: {
    margin:
      '0,0 5,-7 16,-12 31,-12 45,-8 57,0^ 47,11 33,16^ 48,24 59,37 63,51 66,64^ 52,63 36,58 20,48^ 25,60 24,73 16,86 7,94 0,102',
    teeth: { shape: 'saw', spacing: 8, depth: 2.8, startsAt: 0.07 },
    veins: { ribTips: '65,63 56,0' },
    stalk: { length: 58, color: '#B5403A', width: 2.7 },
    face: { color: '#37722F', gloss: 0.15, quilting: 1.2 }
  },
  'london-plane': {
    margin:
      '0,0 8,2 20,-1 34,-2 42,-4^ 42,1 49,4 60,9^ 50,13 46,17 47,21^ 40,21 38,25 46,30 58,32^ 54,37 57,42 65,46^ 61,49 64,56 70,66^ 57,63 49,63 46,68^ 41,61 35,59 32,62^ 27,54 21,52 20,59 22,67 27,75^ 19,75 15,80 16,88^ 10,87 5,94 0,105',
    veins: { ribTips: '68.5,65 58,9' },
    stalk: { length: 46, color: '#A09A48', width: 4.4 },
    face: { color: '#5E9A38', gloss: 0.55, quilting: 0.4 }
  },
  'white-poplar': {
    margin:
      '0,0 10,-2 22,0 31,5 37,13 33,18 32,24 38,30 39,35 44,44 46,54 40,56 33,55 28,57 22,57 21,63 23,72 18,76 14,82 12,89 7,93 3,98.5 0,100',
    teeth: { shape: 'wave', spacing: 9, depth: 1.1 },
    veins: { ribTips: '44,53 35,12.5' },
    stalk: { length: 48, color: '#BCC4A4', isHairy: true },
    face: { color: '#2F6335', gloss: 0.5, quilting: 0.5 },
    underside: { color: '#E4E9E0', down: 1, veinColor: '#AEBB98' }
  }
};
