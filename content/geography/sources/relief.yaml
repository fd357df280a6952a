# A model-drawn schematic map, as [longitude, latitude]. Each boundary is written once, between two
# junctions, so that units can neither overlap nor leave a gap. A boundary with one unit closes
# that unit outside Romania; the national border then clips it.
units:
  - name: Carpații Maramureșului și Bucovinei
    landform: mountains
    description: Grupa nordică a Carpaților Orientali. Atinge 2.303 m în vârful Pietrosu din Munții Rodnei.
  - name: Carpații Moldo-Transilvani
    landform: mountains
    description: Grupa centrală a Carpaților Orientali, cu lanțul vulcanic Călimani–Gurghiu–Harghita în vest.
  - name: Carpații de Curbură
    landform: mountains
    description: Grupa sudică a Carpaților Orientali, alcătuită mai ales din fliș. Cuprinde Depresiunea Brașov.
  - name: Grupa Bucegi
    landform: mountains
    description: Grupă a Carpaților Meridionali, între Prahova și Dâmbovița, cu relief pe calcare și conglomerate.
  - name: Grupa Făgăraș
    landform: mountains
    description: Grupă a Carpaților Meridionali, între Dâmbovița și Olt. Atinge 2.544 m în vârful Moldoveanu.
  - name: Grupa Parâng
    landform: mountains
    description: Grupă a Carpaților Meridionali, între Olt, Jiu și Strei. Atinge 2.519 m în vârful Parângul Mare.
  - name: Grupa Retezat-Godeanu
    landform: mountains
    description: Grupă a Carpaților Meridionali, între Jiu și Culoarul Timiș-Cerna. Atinge 2.509 m în vârful Peleaga.
  - name: Munții Banatului
    landform: mountains
    description: Grupa sudică a Carpaților Occidentali, la nord de Defileul Dunării, cu relief carstic întins.
  - name: Munții Poiana Ruscă
    landform: mountains
    description: Masiv al Carpaților Occidentali, la sud de Mureș, alcătuit mai ales din șisturi cristaline.
  - name: Munții Apuseni
    landform: mountains
    description: Grupa nordică a Carpaților Occidentali, cu roci foarte variate. Atinge 1.849 m în vârful Bihor.
  - name: Subcarpații Moldovei
    landform: hills
    description: "Între văile Moldovei și Trotușului: un șir de depresiuni, închis la est de un șir de dealuri."
  - name: Subcarpații de Curbură
    landform: hills
    description: Între văile Trotușului și Dâmboviței, cu două șiruri de depresiuni și dealuri și cu vulcani noroioși.
  - name: Subcarpații Getici
    landform: hills
    description: Între văile Dâmboviței și Motrului, la poalele Carpaților Meridionali.
  - name: Depresiunea Colinară a Transilvaniei
    landform: plateau
    description: Se află în interiorul arcului carpatic. Are domuri cu gaz metan în centru și cute diapire pe margini.
  - name: Podișul Moldovei
    landform: plateau
    description: Cuprinde Podișul Sucevei, Câmpia Moldovei și Podișul Bârladului. Are relief de cueste.
  - name: Podișul Getic
    landform: plateau
    description: Piemont din pietrișuri și nisipuri, între Subcarpații Getici și Câmpia Română.
  - name: Podișul Mehedinți
    landform: plateau
    description: Între Dunăre și Motru. Are roci de munte, altitudini de deal și relief carstic.
  - name: Podișul Dobrogei
    landform: plateau
    description: Între Dunăre și Marea Neagră. Cuprinde Munții Măcin și Podișul Casimcei, cu șisturi verzi.
  - name: Dealurile de Vest
    landform: hills
    description: Fâșie discontinuă de dealuri, între Carpații Occidentali și Câmpia de Vest.
  - name: Câmpia de Vest
    landform: plain
    description: Marginea estică a Câmpiei Panonice, formată prin colmatarea Lacului Panonic.
  - name: Câmpia Română
    landform: plain
    description: Cea mai întinsă câmpie a țării, acoperită în mare parte cu loess.
  - name: Delta Dunării
    landform: plain
    description: Cea mai tânără unitate de relief, cu grinduri, lacuri și canale. Pe hartă include complexul lagunar Razim-Sinoe.
junctions:
  oas: [23.12, 48.2]
  baiaMare: [23.5, 47.68]
  lapus: [23.85, 47.52]
  meses: [23.17, 47.18]
  bargau: [24.74, 47.15]
  humor: [25.92, 47.53]
  putna: [25.5, 48.1]
  malini: [26.08, 47.44]
  trotus: [27.08, 46.13]
  adjud: [27.14, 46.02]
  oituz: [26.6, 46.2]
  persani: [25.25, 45.66]
  zarnesti: [25.28, 45.57]
  posada: [25.62, 45.26]
  dragoslavele: [25.16, 45.3]
  turnuRosu: [24.27, 45.63]
  cozia: [24.33, 45.26]
  simeria: [23.0, 45.82]
  deva: [22.92, 45.9]
  hateg: [22.97, 45.63]
  bumbesti: [23.38, 45.19]
  baiaDeArama: [22.82, 45.03]
  orsova: [22.41, 44.72]
  ironGates: [22.42, 44.6]
  motru: [22.88, 44.93]
  candesti: [25.3, 45.0]
  maluCuFlori: [25.22, 45.1]
  prut: [28.4, 45.78]
  silistra: [27.25, 44.0]
  isaccea: [28.45, 45.36]
  ceatal: [28.68, 45.3]
  midia: [28.95, 44.33]
  caransebes: [22.25, 45.38]
  bistra: [22.3, 45.49]
  zam: [22.45, 45.97]
  pancota: [21.75, 46.34]
  lipova: [21.65, 46.09]
  vrsac: [21.3, 45.1]
  bazias: [21.25, 44.84]
boundaries:
  - unitIds: [campia-de-vest, carpatii-maramuresului-si-bucovinei]
    ends: [oas, baiaMare]
    via: [[23.17, 48.0], [23.2, 47.88], [23.3, 47.77], [23.42, 47.7]]
  - unitIds: [carpatii-maramuresului-si-bucovinei, dealurile-de-vest]
    ends: [baiaMare, lapus]
    via: [[23.68, 47.67], [23.76, 47.59]]
  - unitIds: [dealurile-de-vest, depresiunea-colinara-a-transilvaniei]
    ends: [lapus, meses]
    via: [[23.65, 47.43], [23.45, 47.38], [23.3, 47.26]]
  - unitIds: [carpatii-maramuresului-si-bucovinei, depresiunea-colinara-a-transilvaniei]
    ends: [lapus, bargau]
    via: [[24.05, 47.5], [24.25, 47.42], [24.48, 47.38], [24.62, 47.3], [24.72, 47.22]]
  - unitIds: [carpatii-maramuresului-si-bucovinei, carpatii-moldo-transilvani]
    ends: [bargau, humor]
    via: [[24.95, 47.19], [25.15, 47.26], [25.38, 47.33], [25.35, 47.45], [25.46, 47.5], [25.57, 47.51], [25.72, 47.53]]
  - unitIds: [carpatii-maramuresului-si-bucovinei, podisul-moldovei]
    ends: [humor, putna]
    via: [[25.88, 47.68], [25.76, 47.8], [25.62, 47.9]]
  - unitIds: [carpatii-moldo-transilvani, podisul-moldovei]
    ends: [humor, malini]
  - unitIds: [subcarpatii-moldovei, podisul-moldovei]
    ends: [malini, trotus]
    via: [[26.25, 47.38], [26.42, 47.3], [26.56, 47.2], [26.66, 47.05], [26.76, 46.88], [26.83, 46.7], [26.89, 46.52], [26.95, 46.35], [27.03, 46.22]]
  - unitIds: [subcarpatii-de-curbura, podisul-moldovei]
    ends: [trotus, adjud]
  - unitIds: [carpatii-moldo-transilvani, subcarpatii-moldovei]
    ends: [malini, oituz]
    via: [[26.17, 47.3], [26.2, 47.15], [26.27, 47.0], [26.36, 46.88], [26.39, 46.72], [26.46, 46.56], [26.53, 46.43], [26.6, 46.29]]
  - unitIds: [subcarpatii-moldovei, subcarpatii-de-curbura]
    ends: [oituz, trotus]
    via: [[26.76, 46.23], [26.92, 46.18]]
  - unitIds: [carpatii-moldo-transilvani, carpatii-de-curbura]
    ends: [oituz, persani]
    via: [[26.4, 46.08], [26.2, 46.1], [26.03, 46.02], [25.92, 45.92], [25.8, 45.97], [25.7, 45.86], [25.56, 45.87], [25.43, 45.74]]
  - unitIds: [carpatii-moldo-transilvani, depresiunea-colinara-a-transilvaniei]
    ends: [bargau, persani]
    via: [[24.72, 47.03], [24.88, 46.92], [24.95, 46.76], [25.08, 46.62], [25.25, 46.48], [25.42, 46.36], [25.48, 46.2], [25.36, 46.05], [25.26, 45.9], [25.2, 45.77]]
  - unitIds: [carpatii-de-curbura, grupa-fagaras]
    ends: [persani, zarnesti]
  - unitIds: [carpatii-de-curbura, grupa-bucegi]
    ends: [zarnesti, posada]
    via: [[25.42, 45.56], [25.55, 45.51], [25.56, 45.4], [25.56, 45.32]]
  - unitIds: [carpatii-de-curbura, subcarpatii-de-curbura]
    ends: [posada, oituz]
    via: [[25.8, 45.29], [26.0, 45.33], [26.18, 45.35], [26.35, 45.39], [26.55, 45.48], [26.64, 45.63], [26.62, 45.8], [26.6, 45.98]]
  - unitIds: [grupa-bucegi, subcarpatii-de-curbura]
    ends: [posada, dragoslavele]
    via: [[25.45, 45.22], [25.28, 45.22]]
  - unitIds: [grupa-bucegi, grupa-fagaras]
    ends: [dragoslavele, zarnesti]
    via: [[25.16, 45.4], [25.14, 45.5], [25.19, 45.57]]
  - unitIds: [grupa-fagaras, depresiunea-colinara-a-transilvaniei]
    ends: [persani, turnuRosu]
    via: [[25.05, 45.7], [24.8, 45.69], [24.55, 45.68], [24.4, 45.66]]
  - unitIds: [grupa-fagaras, grupa-parang]
    ends: [turnuRosu, cozia]
    via: [[24.27, 45.53], [24.3, 45.43], [24.28, 45.34]]
  - unitIds: [grupa-fagaras, subcarpatii-getici]
    ends: [cozia, dragoslavele]
    via: [[24.5, 45.31], [24.68, 45.34], [24.88, 45.36], [25.04, 45.35]]
  - unitIds: [grupa-parang, depresiunea-colinara-a-transilvaniei]
    ends: [turnuRosu, simeria]
    via: [[24.1, 45.68], [23.92, 45.75], [23.75, 45.83], [23.55, 45.85], [23.35, 45.8], [23.18, 45.76]]
  - unitIds: [grupa-parang, muntii-poiana-rusca]
    ends: [simeria, hateg]
    via: [[23.01, 45.73]]
  - unitIds: [grupa-parang, grupa-retezat-godeanu]
    ends: [hateg, bumbesti]
    via: [[23.1, 45.52], [23.27, 45.45], [23.37, 45.39], [23.38, 45.28]]
  - unitIds: [grupa-parang, subcarpatii-getici]
    ends: [bumbesti, cozia]
    via: [[23.55, 45.21], [23.72, 45.22], [23.95, 45.21], [24.15, 45.23]]
  - unitIds: [grupa-retezat-godeanu, subcarpatii-getici]
    ends: [bumbesti, baiaDeArama]
    via: [[23.2, 45.16], [23.02, 45.1], [22.9, 45.06]]
  - unitIds: [grupa-retezat-godeanu, podisul-mehedinti]
    ends: [baiaDeArama, orsova]
    via: [[22.7, 45.05], [22.58, 45.0], [22.5, 44.9], [22.45, 44.8]]
  - unitIds: [muntii-banatului, podisul-mehedinti]
    ends: [orsova, ironGates]
  - unitIds: [podisul-mehedinti, subcarpatii-getici]
    ends: [baiaDeArama, motru]
  - unitIds: [podisul-mehedinti, podisul-getic]
    ends: [motru, ironGates]
    via: [[22.78, 44.86], [22.69, 44.76], [22.6, 44.68], [22.53, 44.63]]
  - unitIds: [podisul-getic, campia-romana]
    ends: [ironGates, candesti]
    via: [[22.68, 44.58], [22.82, 44.5], [22.92, 44.32], [23.1, 44.2], [23.4, 44.17], [23.65, 44.22], [23.82, 44.35], [24.1, 44.34], [24.35, 44.44], [24.55, 44.58], [24.74, 44.74], [24.85, 44.89], [25.0, 44.82], [25.2, 44.76], [25.34, 44.8], [25.33, 44.92]]
  - unitIds: [podisul-getic, subcarpatii-de-curbura]
    ends: [candesti, maluCuFlori]
  - unitIds: [subcarpatii-getici, subcarpatii-de-curbura]
    ends: [maluCuFlori, dragoslavele]
    via: [[25.18, 45.2]]
  - unitIds: [subcarpatii-getici, podisul-getic]
    ends: [motru, maluCuFlori]
    via: [[23.05, 44.92], [23.25, 44.9], [23.5, 44.9], [23.75, 44.96], [24.05, 44.99], [24.32, 44.99], [24.55, 45.06], [24.75, 45.08], [25.0, 45.11]]
  - unitIds: [subcarpatii-de-curbura, campia-romana]
    ends: [candesti, adjud]
    via: [[25.47, 44.97], [25.66, 44.94], [25.85, 45.02], [26.05, 45.03], [26.3, 45.02], [26.55, 45.08], [26.74, 45.18], [26.92, 45.32], [27.04, 45.48], [27.07, 45.68], [27.07, 45.87]]
  - unitIds: [podisul-moldovei, campia-romana]
    ends: [adjud, prut]
    via: [[27.3, 45.95], [27.48, 45.95], [27.58, 45.82], [27.72, 45.72], [27.92, 45.73], [28.1, 45.76]]
  - unitIds: [campia-romana, podisul-dobrogei]
    ends: [silistra, isaccea]
    via: [[27.25, 44.13], [27.4, 44.14], [27.6, 44.2], [27.8, 44.23], [27.97, 44.3], [28.03, 44.37], [28.08, 44.47], [28.0, 44.6], [27.9, 44.7], [28.06, 44.78], [28.13, 44.92], [28.16, 45.1], [28.1, 45.25], [28.12, 45.37], [28.25, 45.38]]
  - unitIds: [podisul-dobrogei, delta-dunarii]
    ends: [ceatal, midia]
    via: [[28.72, 45.21], [28.82, 45.19], [28.95, 45.14], [29.08, 45.09], [29.2, 45.03], [29.13, 44.97], [28.98, 45.0], [28.87, 44.95], [28.93, 44.8], [28.85, 44.72], [28.74, 44.64], [28.72, 44.5], [28.76, 44.42]]
  - unitIds: [grupa-retezat-godeanu, muntii-banatului]
    ends: [orsova, caransebes]
    via: [[22.36, 44.83], [22.34, 44.95], [22.31, 45.1], [22.3, 45.25]]
  - unitIds: [grupa-retezat-godeanu, dealurile-de-vest]
    ends: [caransebes, bistra]
  - unitIds: [grupa-retezat-godeanu, muntii-poiana-rusca]
    ends: [bistra, hateg]
    via: [[22.5, 45.51], [22.7, 45.51], [22.82, 45.6]]
  - unitIds: [muntii-poiana-rusca, dealurile-de-vest]
    ends: [bistra, zam]
    via: [[22.15, 45.55], [22.08, 45.66], [22.18, 45.76], [22.33, 45.83], [22.42, 45.9]]
  - unitIds: [muntii-poiana-rusca, muntii-apuseni]
    ends: [zam, deva]
    via: [[22.6, 45.93], [22.77, 45.93]]
  - unitIds: [muntii-poiana-rusca, depresiunea-colinara-a-transilvaniei]
    ends: [deva, simeria]
  - unitIds: [muntii-apuseni, depresiunea-colinara-a-transilvaniei]
    ends: [deva, meses]
    via: [[23.1, 45.92], [23.3, 46.0], [23.48, 46.1], [23.58, 46.25], [23.63, 46.42], [23.68, 46.55], [23.52, 46.66], [23.33, 46.73], [23.1, 46.77], [22.94, 46.85], [22.95, 46.98], [23.1, 47.09]]
  - unitIds: [muntii-apuseni, dealurile-de-vest]
    ends: [meses, pancota]
    via: [[23.04, 47.14], [22.9, 47.04], [22.78, 47.06], [22.62, 47.17], [22.45, 47.19], [22.42, 47.12], [22.58, 47.02], [22.5, 46.97], [22.3, 47.0], [22.17, 46.95], [22.22, 46.82], [22.42, 46.72], [22.55, 46.58], [22.5, 46.48], [22.35, 46.57], [22.18, 46.67], [22.03, 46.64], [22.06, 46.5], [22.2, 46.38], [22.36, 46.3], [22.25, 46.24], [22.0, 46.3]]
  - unitIds: [muntii-apuseni, campia-de-vest]
    ends: [pancota, lipova]
    via: [[21.62, 46.28], [21.6, 46.17]]
  - unitIds: [muntii-apuseni, dealurile-de-vest]
    ends: [lipova, zam]
    via: [[21.85, 46.09], [22.05, 46.02], [22.25, 45.99]]
  - unitIds: [dealurile-de-vest, campia-de-vest]
    ends: [baiaMare, pancota]
    via: [[23.35, 47.66], [23.2, 47.68], [23.02, 47.6], [22.85, 47.5], [22.62, 47.48], [22.42, 47.4], [22.22, 47.32], [22.05, 47.2], [21.97, 47.07], [21.9, 46.95], [21.97, 46.8], [21.9, 46.66], [21.9, 46.52], [21.95, 46.43]]
  - unitIds: [dealurile-de-vest, campia-de-vest]
    ends: [lipova, vrsac]
    via: [[21.5, 46.04], [21.4, 45.95], [21.5, 45.86], [21.72, 45.83], [21.95, 45.81], [22.02, 45.76], [21.96, 45.66], [21.8, 45.63], [21.6, 45.62], [21.5, 45.52], [21.54, 45.38], [21.47, 45.25]]
  - unitIds: [dealurile-de-vest, muntii-banatului]
    ends: [caransebes, bazias]
    via: [[22.1, 45.4], [21.95, 45.37], [21.83, 45.45], [21.7, 45.4], [21.7, 45.25], [21.73, 45.1], [21.7, 44.95], [21.62, 44.87], [21.45, 44.88]]
  - unitIds: [podisul-moldovei]
    ends: [prut, putna]
    via: [[28.8, 46.8], [27.2, 48.6], [25.6, 48.5]]
  - unitIds: [campia-romana]
    ends: [isaccea, prut]
  - unitIds: [podisul-dobrogei]
    ends: [isaccea, ceatal]
  - unitIds: [delta-dunarii]
    ends: [midia, ceatal]
    via: [[30.1, 44.7], [30.1, 45.7], [28.7, 45.7]]
  - unitIds: [podisul-dobrogei]
    ends: [midia, silistra]
    via: [[28.9, 43.5], [27.3, 43.5]]
  - unitIds: [campia-romana]
    ends: [silistra, ironGates]
    via: [[26.0, 43.3], [22.2, 43.5], [22.2, 44.35]]
  - unitIds: [dealurile-de-vest]
    ends: [bazias, vrsac]
  - unitIds: [muntii-banatului]
    ends: [bazias, ironGates]
    via: [[21.3, 44.5], [22.1, 44.35]]
  - unitIds: [campia-de-vest]
    ends: [vrsac, oas]
    via: [[20.6, 45.1], [19.9, 46.2], [22.0, 48.2]]
  - unitIds: [carpatii-maramuresului-si-bucovinei]
    ends: [oas, putna]
    via: [[24.5, 48.3]]
