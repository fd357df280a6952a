# The format of rivers.yaml. A course closes a gap in the Natural Earth lines.
- name: Volga
  description: Cel mai lung fluviu al Europei. Izvorăște din Podișul Valdai și se varsă în Marea Caspică.
  sourceNames: [Volga]
- name: Dunărea
  description: Izvorăște din Munții Pădurea Neagră, trece prin Viena, Bratislava, Budapesta și Belgrad și se varsă în Marea Neagră.
  sourceNames: [Danube, Chilia branch, Sulina branch, Sfântu Gheorghe branch]
  course: [[28.75, 45.23], [28.8, 45.19], [28.88, 45.18]]
- name: Ural
  description: Izvorăște din Munții Ural și se varsă în Marea Caspică, la limita dintre Europa și Asia.
  sourceNames: [Ural]
- name: Nipru
  description: Izvorăște din Podișul Valdai, trece prin Kiev și se varsă în Marea Neagră.
  sourceNames: [Dnieper]
- name: Nistru
  description: Izvorăște din Carpații Ucrainei, străbate Republica Moldova și se varsă în Marea Neagră.
  sourceNames: [Dniester]
- name: Don
  description: Izvorăște din Podișul Central Rus și se varsă în Marea Azov.
  sourceNames: [Don]
- name: Peciora
  description: Izvorăște din Munții Ural și se varsă în Marea Barents.
  sourceNames: [Pechora]
- name: Dvina de Nord
  description: Străbate nordul Rusiei și se varsă în Marea Albă, la Arhanghelsk.
  sourceNames: [Northern Dvina]
- name: Vistula
  description: Trece prin Cracovia și Varșovia și se varsă în Marea Baltică.
  sourceNames: [Vistula]
- name: Oder
  description: Numit și Odra, formează o parte din granița dintre Germania și Polonia și se varsă în Marea Baltică.
  sourceNames: [Oder]
- name: Elba
  description: Izvorăște din Cehia, trece prin Dresda și Hamburg și se varsă în Marea Nordului.
  sourceNames: [Elbe]
- name: Rin
  description: Izvorăște din Alpii Elveției și se varsă în Marea Nordului, în Țările de Jos.
  sourceNames: [Rhine, Waal]
  course: [[4.99, 51.82], [4.68, 51.72], [4.4, 51.71]]
- name: Sena
  description: Trece prin Paris și se varsă în Marea Mânecii printr-un estuar.
  sourceNames: [Seine]
- name: Loara
  description: Izvorăște din Masivul Central Francez și se varsă în Oceanul Atlantic, lângă Nantes.
  sourceNames: [Loire]
  course: [[-1.73, 47.21], [-1.95, 47.29], [-2.17, 47.28]]
- name: Garonne
  description: Izvorăște din Pirinei, trece prin Toulouse și Bordeaux și se varsă în Oceanul Atlantic.
  sourceNames: [Garonne]
- name: Ron
  description: Izvorăște din Alpii Elveției, trece prin Lyon și se varsă în Marea Mediterană printr-o deltă.
  sourceNames: [Rhône]
- name: Tamisa
  description: Trece prin Londra și se varsă în Marea Nordului printr-un estuar.
  sourceNames: [Thames]
- name: Ebru
  description: Izvorăște din Munții Cantabrici, trece prin Zaragoza și se varsă în Marea Mediterană.
  sourceNames: [Ebro]
- name: Duero
  description: Străbate Spania și Portugalia și se varsă în Oceanul Atlantic, la Porto.
  sourceNames: [Douro]
- name: Tajo
  description: Cel mai lung fluviu din Peninsula Iberică. Se varsă în Oceanul Atlantic, la Lisabona.
  sourceNames: [Tagus]
  course: [[-8.77, 39.1], [-8.97, 38.94], [-9.08, 38.76]]
- name: Pad
  description: Izvorăște din Alpi, străbate nordul Italiei și se varsă în Marea Adriatică printr-o deltă.
  sourceNames: [Po]
- name: Tibru
  description: Izvorăște din Apenini, trece prin Roma și se varsă în Marea Tireniană.
  sourceNames: [Tiber]
