export function buildCodePointRow({
  postcode = 'LA22 9DB',
  easting = 337_685,
  northing = 504_424,
  country = 'E92000001'
} = {}) {
  return `"${postcode}",10,${easting},${northing},"${country}","E19000001","E18000002","","E06000064","E05014232"`;
}

export function buildOpenNamesRow({
  id = 'osgb1',
  name = 'Ambleside',
  type = 'populatedPlace',
  localType = 'Town',
  easting = 337_621,
  northing = 504_558,
  district = '',
  county = 'Westmorland and Furness',
  country = 'England'
} = {}) {
  const fieldsByIndex = {
    0: id,
    2: name,
    6: type,
    7: localType,
    8: easting,
    9: northing,
    21: district,
    24: county,
    29: country
  };

  return Array.from({ length: 34 }, (_, index) => fieldsByIndex[index] ?? '').join(',');
}
