# A river takes the Natural Earth lines of `sourceNames`, a drawn `course`, or both.
# A course is model-drawn, from source to mouth, as [longitude, latitude].
# Its mouth is joined to `parent`, which must be listed earlier. `anchor` moves its label.
- name: Dunărea
  anchor: [26.2, 44.0]
  description: Intră în țară la Baziaș și se varsă în Marea Neagră prin brațele Chilia, Sulina și Sfântu Gheorghe.
  sourceNames: [Danube, Borcea branch, Chilia branch, Sulina branch, Sfântu Gheorghe branch]
  course: [[28.75, 45.23], [28.8, 45.19], [28.88, 45.18]]
- name: Tisa
  anchor: [23.6, 48.0]
  description: Formează o parte din granița cu Ucraina, adună râurile din vestul țării și se varsă în Dunăre, în Serbia.
  sourceNames: [Tisza]
  # Natural Earth continues the Tisa up the Vișeu valley.
  excludedBox: [24.17, 47.5, 25, 47.91]
- name: Mureș
  description: Izvorăște din Munții Hășmașu Mare, străbate Transilvania și se varsă în Tisa, în Ungaria.
  sourceNames: [Mureș]
- name: Olt
  anchor: [24.3, 44.7]
  description: Izvorăște din Munții Hășmașu Mare, traversează Carpații prin defileul Turnu Roșu–Cozia și se varsă în Dunăre.
  sourceNames: [Olt]
- name: Prut
  anchor: [28.2, 46.4]
  description: Izvorăște din Ucraina, formează granița cu Republica Moldova și se varsă în Dunăre, lângă Galați.
  sourceNames: [Prut]
- name: Ialomița
  description: Izvorăște din Munții Bucegi, trece prin Târgoviște și Slobozia și se varsă în Dunăre.
  sourceNames: [Ialomița]
- name: Siret
  description: Izvorăște din Ucraina și se varsă în Dunăre, lângă Galați. Are cel mai mare bazin dintre râurile interioare.
  parent: Dunărea
  course: [[25.2, 48.0], [25.33, 48.17], [25.52, 48.21], [25.72, 48.16], [25.93, 48.07], [26.07, 47.96], [26.27, 47.85], [26.42, 47.68], [26.54, 47.52], [26.69, 47.39], [26.75, 47.25], [26.88, 47.07], [26.98, 46.87], [26.96, 46.66], [26.98, 46.48], [27.11, 46.31], [27.23, 46.13], [27.31, 45.87], [27.42, 45.68], [27.55, 45.54], [27.73, 45.44], [27.93, 45.4]]
- name: Someș
  description: Se formează la Dej, din Someșul Mare și Someșul Mic, trece prin Satu Mare și se varsă în Tisa.
  parent: Tisa
  course: [[23.9, 47.14], [23.76, 47.22], [23.62, 47.28], [23.45, 47.34], [23.36, 47.25], [23.26, 47.26], [23.26, 47.37], [23.31, 47.47], [23.39, 47.56], [23.38, 47.65], [23.31, 47.71], [23.1, 47.75], [22.86, 47.79], [22.68, 47.84], [22.52, 47.95], [22.34, 48.1]]
- name: Someșul Mare
  description: Izvorăște din Munții Rodnei, trece prin Năsăud și se unește cu Someșul Mic la Dej.
  parent: Someș
  course: [[24.98, 47.52], [24.9, 47.45], [24.82, 47.42], [24.67, 47.37], [24.62, 47.28], [24.5, 47.26], [24.4, 47.28], [24.28, 47.24], [24.18, 47.18], [24.02, 47.19], [23.92, 47.14]]
- name: Someșul Mic
  description: Vine din Munții Apuseni, trece prin Cluj-Napoca și se unește cu Someșul Mare la Dej.
  parent: Someș
  course: [[22.74, 46.63], [22.92, 46.65], [23.07, 46.7], [23.22, 46.7], [23.36, 46.74], [23.6, 46.77], [23.75, 46.81], [23.81, 46.92], [23.91, 47.03], [23.92, 47.12]]
- name: Jiu
  description: Străbate Depresiunea Petroșani și defileul Lainici, trece prin Târgu Jiu și pe lângă Craiova și se varsă în Dunăre.
  parent: Dunărea
  course: [[22.87, 45.26], [23.02, 45.3], [23.15, 45.34], [23.36, 45.39], [23.38, 45.27], [23.39, 45.17], [23.27, 45.05], [23.16, 44.92], [23.26, 44.79], [23.39, 44.68], [23.51, 44.54], [23.68, 44.4], [23.79, 44.25], [23.88, 44.06], [23.88, 43.94], [23.81, 43.84]]
- name: Argeș
  anchor: [25.6, 44.5]
  description: Izvorăște din Munții Făgăraș, trece prin Pitești și se varsă în Dunăre, la Oltenița.
  parent: Dunărea
  course: [[24.63, 45.58], [24.62, 45.43], [24.65, 45.32], [24.67, 45.13], [24.75, 44.97], [24.88, 44.85], [25.1, 44.74], [25.33, 44.65], [25.56, 44.53], [25.77, 44.42], [26.05, 44.26], [26.22, 44.2], [26.37, 44.19], [26.47, 44.23], [26.57, 44.15], [26.62, 44.08]]
- name: Dâmbovița
  anchor: [25.25, 45.03]
  description: Izvorăște din Munții Făgăraș, trece prin București și se varsă în Argeș.
  parent: Argeș
  course: [[24.93, 45.57], [25.08, 45.56], [25.18, 45.48], [25.17, 45.39], [25.16, 45.25], [25.2, 45.15], [25.27, 45.0], [25.43, 44.85], [25.64, 44.69], [25.85, 44.5], [26.11, 44.43], [26.3, 44.38], [26.45, 44.29], [26.47, 44.24]]
- name: Vedea
  description: Izvorăște din Podișul Getic, trece prin Alexandria și se varsă în Dunăre.
  parent: Dunărea
  course: [[24.56, 44.95], [24.53, 44.78], [24.63, 44.63], [24.72, 44.48], [24.72, 44.35], [24.78, 44.23], [24.99, 44.12], [25.18, 44.06], [25.34, 43.98], [25.43, 43.85], [25.52, 43.77], [25.64, 43.7]]
- name: Timiș
  anchor: [22.22, 45.4]
  description: Izvorăște din Munții Semenic, trece prin Caransebeș și Lugoj și se varsă în Dunăre, în Serbia.
  parent: Dunărea
  course: [[22.08, 45.18], [22.15, 45.21], [22.29, 45.14], [22.3, 45.25], [22.21, 45.42], [22.08, 45.58], [21.9, 45.69], [21.68, 45.74], [21.42, 45.72], [21.18, 45.64], [20.98, 45.53], [20.86, 45.44], [20.77, 45.36], [20.55, 45.29], [20.4, 45.19], [20.42, 45.05], [20.56, 44.96], [20.63, 44.87]]
- name: Bega
  anchor: [21.23, 45.75]
  description: Izvorăște din Munții Poiana Ruscă, trece canalizată prin Timișoara și se varsă în Tisa, în Serbia.
  parent: Tisa
  course: [[22.36, 45.68], [22.31, 45.76], [22.3, 45.82], [22.26, 45.86], [22.18, 45.86], [22.06, 45.84], [21.95, 45.83], [21.85, 45.81], [21.76, 45.77], [21.62, 45.77], [21.5, 45.77], [21.38, 45.775], [21.23, 45.75], [21.09, 45.71], [20.91, 45.65], [20.85, 45.61], [20.71, 45.56], [20.55, 45.49], [20.47, 45.43], [20.37, 45.38], [20.44, 45.32], [20.42, 45.25], [20.37, 45.21], [20.32, 45.2]]
- name: Crișul Alb
  description: Izvorăște din Munții Bihor și trece prin Brad. În Ungaria se unește cu celelalte Crișuri, cu care ajunge în Tisa.
  parent: Tisa
  course: [[22.86, 46.33], [22.91, 46.23], [22.88, 46.14], [22.78, 46.13], [22.6, 46.18], [22.53, 46.3], [22.35, 46.27], [22.14, 46.35], [21.95, 46.42], [21.84, 46.43], [21.52, 46.52], [21.31, 46.65], [21.25, 46.71], [21.13, 46.79], [20.98, 46.91], [20.8, 46.96], [20.53, 46.9], [20.3, 46.82], [20.19, 46.72]]
- name: Crișul Negru
  description: Izvorăște din Munții Bihor, străbate Depresiunea Beiuș și se unește cu Crișul Alb în Ungaria.
  parent: Crișul Alb
  course: [[22.66, 46.44], [22.56, 46.43], [22.47, 46.47], [22.45, 46.54], [22.35, 46.66], [22.23, 46.68], [22.12, 46.68], [21.94, 46.78], [21.72, 46.69], [21.52, 46.63], [21.38, 46.69], [21.27, 46.7]]
- name: Crișul Repede
  description: Izvorăște din nordul Munților Apuseni, trece prin Oradea și se unește cu celelalte Crișuri în Ungaria.
  parent: Crișul Alb
  course: [[23.16, 46.8], [23.1, 46.83], [23.04, 46.87], [22.88, 46.89], [22.81, 46.96], [22.62, 46.93], [22.5, 46.99], [22.4, 47.05], [22.2, 47.07], [21.92, 47.05], [21.65, 47.02], [21.35, 46.96], [21.08, 46.96], [21.0, 46.92]]
- name: Bistrița
  description: Izvorăște din Munții Rodnei, trece prin Vatra Dornei și Piatra Neamț și se varsă în Siret, lângă Bacău.
  parent: Siret
  course: [[24.8, 47.57], [24.97, 47.57], [25.13, 47.57], [25.31, 47.44], [25.36, 47.33], [25.5, 47.41], [25.62, 47.35], [25.7, 47.23], [25.87, 47.17], [25.97, 47.09], [26.09, 47.0], [26.08, 46.9], [26.22, 46.92], [26.35, 46.92], [26.51, 46.82], [26.7, 46.7], [26.91, 46.59], [26.97, 46.5]]
- name: Moldova
  description: Izvorăște din Obcinele Bucovinei, trece prin Câmpulung Moldovenesc și se varsă în Siret, lângă Roman.
  parent: Siret
  course: [[25.17, 47.76], [25.25, 47.68], [25.4, 47.53], [25.57, 47.53], [25.68, 47.57], [25.78, 47.53], [25.9, 47.54], [26.07, 47.48], [26.22, 47.41], [26.4, 47.33], [26.55, 47.23], [26.64, 47.07], [26.79, 46.98], [26.92, 46.91]]
- name: Trotuș
  description: Izvorăște din Munții Ciucului, trece prin Comănești și Onești și se varsă în Siret, lângă Adjud.
  parent: Siret
  course: [[25.92, 46.48], [25.97, 46.53], [26.07, 46.58], [26.22, 46.48], [26.44, 46.42], [26.51, 46.33], [26.61, 46.27], [26.76, 46.26], [26.93, 46.18], [27.17, 46.07], [27.24, 46.04]]
- name: Buzău
  description: Izvorăște din Munții Ciucaș, traversează Carpații și Subcarpații de Curbură și se varsă în Siret.
  parent: Siret
  course: [[25.95, 45.51], [25.99, 45.6], [26.03, 45.7], [26.17, 45.62], [26.22, 45.51], [26.31, 45.42], [26.37, 45.24], [26.53, 45.27], [26.68, 45.29], [26.84, 45.17], [27.06, 45.08], [27.28, 45.13], [27.43, 45.22], [27.45, 45.3], [27.6, 45.33], [27.73, 45.42]]
- name: Bârlad
  description: Străbate Podișul Bârladului, trece pe la Vaslui, Bârlad și Tecuci și se varsă în Siret.
  parent: Siret
  course: [[27.1, 46.95], [27.14, 46.87], [27.23, 46.85], [27.44, 46.83], [27.6, 46.72], [27.74, 46.62], [27.78, 46.5], [27.78, 46.37], [27.72, 46.27], [27.67, 46.22], [27.5, 46.05], [27.44, 45.85], [27.5, 45.63], [27.5, 45.58]]
- name: Jijia
  anchor: [26.8, 47.89]
  description: Străbate Câmpia Moldovei, trece prin Dorohoi și se varsă în Prut.
  parent: Prut
  course: [[26.25, 48.06], [26.4, 47.96], [26.55, 47.93], [26.8, 47.89], [26.96, 47.85], [27.02, 47.77], [27.15, 47.63], [27.28, 47.53], [27.34, 47.42], [27.52, 47.32], [27.74, 47.22], [27.88, 47.04], [28.07, 46.88]]
- name: Târnava Mare
  description: Trece prin Odorheiu Secuiesc, Sighișoara și Mediaș. La Blaj se unește cu Târnava Mică, apoi ajung împreună în Mureș.
  parent: Mureș
  course: [[25.45, 46.63], [25.38, 46.52], [25.37, 46.38], [25.3, 46.29], [25.17, 46.25], [25.03, 46.28], [24.79, 46.23], [24.57, 46.22], [24.35, 46.17], [24.24, 46.12], [24.06, 46.13], [23.91, 46.17], [23.8, 46.17], [23.7, 46.15]]
- name: Târnava Mică
  description: Izvorăște din Munții Gurghiu, trece prin Târnăveni și se unește cu Târnava Mare la Blaj.
  parent: Târnava Mare
  course: [[25.33, 46.64], [25.13, 46.55], [25.02, 46.56], [24.84, 46.43], [24.68, 46.4], [24.48, 46.37], [24.3, 46.33], [24.17, 46.25], [24.1, 46.22], [23.92, 46.19]]
