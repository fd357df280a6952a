- id: geo-europe-climate-card-01
  lessonId: geo-europe-climate
  front: Cum sunt anotimpurile în clima temperat-oceanică?
  back: Ierni blânde și veri răcoroase, cu ploi tot anul.
- id: geo-europe-climate-card-02
  lessonId: geo-europe-climate
  front: Cum sunt anotimpurile în clima mediteraneeană?
  back: Veri calde și secetoase, ierni blânde și ploioase.
- id: geo-europe-climate-card-03
  lessonId: geo-europe-climate
  front: Cum se schimbă amplitudinea termică anuală din vestul spre estul Europei?
  back: Crește, deoarece influența oceanului slăbește.
- id: geo-europe-climate-card-04
  lessonId: geo-europe-climate
  front: Ce curent oceanic încălzește nord-vestul Europei?
  back: Curentul Atlanticului de Nord, continuarea Curentului Golfului.
- id: geo-europe-climate-card-05
  lessonId: geo-europe-climate
  front: Unde apare clima subpolară în Europa?
  back: În Islanda și în nordul extrem al Scandinaviei și al Rusiei.
- id: geo-europe-climate-card-06
  lessonId: geo-europe-climate
  front: Ce este mistralul?
  back: Un vânt rece care bate pe valea Ronului, spre Mediterană.
- id: geo-europe-climate-card-07
  lessonId: geo-europe-climate
  front: Ce tip de climă domină în Ucraina?
  back: Clima temperat-continentală, cu ierni reci, veri calde și precipitații reduse.
- id: geo-europe-climate-card-08
  lessonId: geo-europe-climate
  front: Ce vreme aduce iarna anticiclonul siberian?
  back: Vreme geroasă și uscată, mai ales în estul Europei.
- id: geo-europe-climate-card-09
  lessonId: geo-europe-climate
  front: După ce criterii poți compara clima a două state?
  back: Tip de climă, temperaturi medii, amplitudine termică, cantitatea și regimul precipitațiilor, vânturi.
- id: geo-romania-climate-card-01
  lessonId: geo-romania-climate
  front: Ce tip de climă are România?
  back: Temperat-continentală de tranziție.
- id: geo-romania-climate-card-02
  lessonId: geo-romania-climate
  front: Cum calculezi amplitudinea termică medie anuală?
  back: Scazi media lunii celei mai reci din media lunii celei mai calde.
- id: geo-romania-climate-card-03
  lessonId: geo-romania-climate
  front: Cu cât scade în medie temperatura aerului la o urcare de 1.000 m?
  back: Cu circa 6 °C (6,4 °C în unele manuale).
- id: geo-romania-climate-card-04
  lessonId: geo-romania-climate
  front: Ce este o inversiune termică?
  back: Situația în care aerul de jos este mai rece decât cel de deasupra, frecventă iarna în depresiuni.
- id: geo-romania-climate-card-05
  lessonId: geo-romania-climate
  front: Unde s-a măsurat minima absolută de −38,5 °C a României?
  back: La Bod, în Depresiunea Brașov.
- id: geo-romania-climate-card-06
  lessonId: geo-romania-climate
  front: Ce influență climatică are litoralul românesc?
  back: Pontică, cu brize și diferențe termice mai mici.
- id: geo-romania-climate-card-07
  lessonId: geo-romania-climate
  front: Ce influență climatică are Depresiunea Colinară a Transilvaniei?
  back: Oceanică, adusă de vânturile de vest.
- id: geo-romania-climate-card-08
  lessonId: geo-romania-climate
  front: Ce este austrul?
  back: Un vânt uscat care bate în sud-vestul și în sudul României.
- id: geo-romania-climate-card-09
  lessonId: geo-romania-climate
  front: Cum variază precipitațiile pe teritoriul României?
  back: Scad de la vest la est și cresc cu altitudinea.
