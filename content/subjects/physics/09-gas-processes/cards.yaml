- id: phys-gas-processes-card-01
  lessonId: phys-gas-processes
  front: Care este legea transformării izoterme?
  back: $p_1V_1=p_2V_2$, la temperatură și cantitate de gaz constante.
- id: phys-gas-processes-card-02
  lessonId: phys-gas-processes
  front: Care este legea transformării izobare?
  back: $V_1/T_1=V_2/T_2$, la presiune și cantitate de gaz constante.
- id: phys-gas-processes-card-03
  lessonId: phys-gas-processes
  front: Care este legea transformării izocore?
  back: $p_1/T_1=p_2/T_2$, la volum și cantitate de gaz constante.
- id: phys-gas-processes-card-04
  lessonId: phys-gas-processes
  front: Ce relație leagă presiunea de volum într-o transformare adiabatică cvasistatică?
  back: $pV^\gamma=\text{const.}$
- id: phys-gas-processes-card-05
  lessonId: phys-gas-processes
  front: Ce lucru efectuează gazul ideal într-o transformare izotermă?
  back: $L=\nu RT\ln(V_2/V_1)$
- id: phys-gas-processes-card-06
  lessonId: phys-gas-processes
  front: Ce lucru efectuează gazul ideal într-o transformare izobară?
  back: $L=p\Delta V=\nu R\Delta T$
- id: phys-gas-processes-card-07
  lessonId: phys-gas-processes
  front: Ce căldură schimbă gazul ideal într-o transformare izocoră?
  back: $Q=\Delta U=\nu C_V\Delta T$
- id: phys-gas-processes-card-08
  lessonId: phys-gas-processes
  front: Ce lucru efectuează gazul ideal într-o transformare adiabatică?
  back: $L=-\Delta U=-\nu C_V\Delta T$
- id: phys-gas-processes-card-09
  lessonId: phys-gas-processes
  front: Care este mai abruptă în același punct al diagramei presiune–volum, izoterma sau adiabata?
  back: Adiabata.
