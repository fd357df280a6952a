- id: psy-memory-card-01
  lessonId: psy-memory
  front: Ce este memoria, ca proces psihic?
  back: Procesul cognitiv superior de întipărire, păstrare și reactualizare a experienței anterioare.
- id: psy-memory-card-02
  lessonId: psy-memory
  front: De ce spunem că memoria este activă?
  back: Pentru că reorganizează și transformă informația pe care o păstrează.
- id: psy-memory-card-03
  lessonId: psy-memory
  front: Ce deosebește memorarea voluntară de cea involuntară?
  back: Prezența scopului de a reține și a efortului.
- id: psy-memory-card-04
  lessonId: psy-memory
  front: De ce este memorarea logică superioară celei mecanice?
  back: Se bazează pe înțelegere, deci este mai economică, mai durabilă și permite aplicarea cunoștințelor.
- id: psy-memory-card-05
  lessonId: psy-memory
  front: Ce capacitate are memoria de scurtă durată, după George Miller?
  back: Șapte elemente, plus sau minus două.
- id: psy-memory-card-06
  lessonId: psy-memory
  front: Prin ce diferă recunoașterea de reproducere?
  back: Recunoașterea are loc în prezența obiectului, iar reproducerea, în absența lui.
- id: psy-memory-card-07
  lessonId: psy-memory
  front: Cine a descris curba uitării?
  back: Hermann Ebbinghaus.
- id: psy-memory-card-08
  lessonId: psy-memory
  front: Ce este interferența proactivă?
  back: Îngreunarea reținerii unui material nou de către unul asemănător, învățat înainte.
- id: psy-memory-card-09
  lessonId: psy-memory
  front: Ce este reminiscența, în psihologia memoriei?
  back: Amintirea mai târzie a unei informații care părea uitată.
- id: psy-imagination-card-01
  lessonId: psy-imagination
  front: Ce este imaginația?
  back: Procesul cognitiv superior care elaborează imagini și proiecte noi prin combinarea și transformarea experienței.
- id: psy-imagination-card-02
  lessonId: psy-imagination
  front: Ce este aglutinarea, ca procedeu imaginativ?
  back: Unirea unor părți de la ființe sau obiecte diferite, ca la sirenă.
- id: psy-imagination-card-03
  lessonId: psy-imagination
  front: Ce este tipizarea, ca procedeu imaginativ?
  back: Concentrarea trăsăturilor unei categorii într-un caz individual.
- id: psy-imagination-card-04
  lessonId: psy-imagination
  front: Ce este substituția, ca procedeu imaginativ?
  back: Înlocuirea unui element sau a unui material cu altul.
- id: psy-imagination-card-05
  lessonId: psy-imagination
  front: Ce este reveria?
  back: Forma involuntară a imaginației în care, treaz și relaxat, îți lași gândurile să urmeze dorințele.
- id: psy-imagination-card-06
  lessonId: psy-imagination
  front: Ce face imaginația reproductivă?
  back: Construiește, după descrieri sau schițe, imaginea unor realități pe care nu le-ai perceput.
- id: psy-imagination-card-07
  lessonId: psy-imagination
  front: Care este forma cea mai complexă a imaginației?
  back: Imaginația creatoare, care produce ceva nou și original.
- id: psy-imagination-card-08
  lessonId: psy-imagination
  front: Ce este visul de perspectivă?
  back: Proiectarea voluntară și realistă a propriului drum în viață.
- id: psy-imagination-card-09
  lessonId: psy-imagination
  front: Cum colaborează imaginația cu gândirea?
  back: Imaginația propune ipoteze și soluții noi, iar gândirea le verifică.
