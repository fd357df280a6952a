- id: geo-europe-waters-card-01
  lessonId: geo-europe-waters
  front: Care este cel mai lung fluviu al Europei?
  back: Volga, cu peste 3.500 km.
- id: geo-europe-waters-card-02
  lessonId: geo-europe-waters
  front: Prin ce capitale trece Dunărea, de la izvor spre vărsare?
  back: Viena, Bratislava, Budapesta, Belgrad.
- id: geo-europe-waters-card-03
  lessonId: geo-europe-waters
  front: În ce mare se varsă Rinul?
  back: În Marea Nordului, pe teritoriul Țărilor de Jos.
- id: geo-europe-waters-card-04
  lessonId: geo-europe-waters
  front: Care sunt brațele Deltei Dunării, de la nord la sud?
  back: Chilia, Sulina, Sfântu Gheorghe.
- id: geo-europe-waters-card-05
  lessonId: geo-europe-waters
  front: Pe unde intră Dunărea în România?
  back: Pe la Baziaș, la 1.075 km de vărsare.
- id: geo-europe-waters-card-06
  lessonId: geo-europe-waters
  front: Ce este un estuar?
  back: O gură de vărsare în formă de pâlnie, lărgită de maree.
- id: geo-europe-waters-card-07
  lessonId: geo-europe-waters
  front: Care este cel mai întins lac aflat în întregime în Europa?
  back: Ladoga, din nord-vestul Rusiei.
- id: geo-europe-waters-card-08
  lessonId: geo-europe-waters
  front: Între ce orașe se află sectorul bălților Dunării?
  back: Între Călărași și Brăila.
- id: geo-europe-waters-card-09
  lessonId: geo-europe-waters
  front: În ce mare se varsă Vistula și Odra?
  back: În Marea Baltică.
- id: geo-romania-waters-card-01
  lessonId: geo-romania-waters
  front: Ce râu interior al României are cel mai mare debit?
  back: Siretul.
- id: geo-romania-waters-card-02
  lessonId: geo-romania-waters
  front: Ce reședințe de județ se află pe Mureș?
  back: Târgu Mureș, Alba Iulia, Deva și Arad.
- id: geo-romania-waters-card-03
  lessonId: geo-romania-waters
  front: Ce râu trece prin Oradea?
  back: Crișul Repede.
- id: geo-romania-waters-card-04
  lessonId: geo-romania-waters
  front: În ce râu se varsă Dâmbovița?
  back: În Argeș.
- id: geo-romania-waters-card-05
  lessonId: geo-romania-waters
  front: Ce origine are lacul Bâlea?
  back: Glaciară. Se află într-un circ din Munții Făgăraș.
- id: geo-romania-waters-card-06
  lessonId: geo-romania-waters
  front: Ce este un liman?
  back: Un lac format prin bararea cu aluviuni a gurii unei văi, ca Snagov sau Techirghiol.
- id: geo-romania-waters-card-07
  lessonId: geo-romania-waters
  front: Ce state au ieșire la Marea Neagră?
  back: România, Bulgaria, Turcia, Georgia, Rusia și Ucraina.
- id: geo-romania-waters-card-08
  lessonId: geo-romania-waters
  front: Ce salinitate are Marea Neagră la suprafață?
  back: Circa 17–18‰, jumătate din cea a oceanului.
- id: geo-romania-waters-card-09
  lessonId: geo-romania-waters
  front: Care este principalul afluent românesc al Prutului?
  back: Jijia.
