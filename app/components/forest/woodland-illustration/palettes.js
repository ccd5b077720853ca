// `layers` run from the farthest ridge to the nearest.
export const PALETTES = [
  { skyTop: '#BFE0E6', skyBottom: '#F3F6DA', sun: '#FFFBE6', layers: ['#B5D3B4', '#86B57F', '#4F8A4E', '#25552F'] },
  { skyTop: '#F6C99A', skyBottom: '#FCEFD2', sun: '#FFF8E4', layers: ['#E9BE8A', '#D1904E', '#9C5B2B', '#52351E'] },
  { skyTop: '#A9C9D6', skyBottom: '#E8F1EC', sun: '#FFFFFF', layers: ['#A6C6C2', '#6FA39D', '#3D7671', '#1B4643'] },
  { skyTop: '#F3E3A0', skyBottom: '#FBF7DF', sun: '#FFFFFF', layers: ['#D5DC9A', '#A6BF5F', '#668F37', '#315522'] },
  { skyTop: '#B7A9D1', skyBottom: '#F9DCCB', sun: '#FFF3DF', layers: ['#C3AEC4', '#8E88AB', '#566383', '#27394C'] },
  { skyTop: '#8EC5E8', skyBottom: '#E3F2F4', sun: '#FFF9D9', layers: ['#A8D0C0', '#74B36E', '#3F8A45', '#1D5233'] },
  { skyTop: '#F2B8A2', skyBottom: '#FBEBD0', sun: '#FFF6E0', layers: ['#D9C3A0', '#9DA578', '#5C7A52', '#2B4630'] }
];
