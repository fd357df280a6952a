- id: math-function-analysis-card-01
  lessonId: math-function-analysis
  front: Ce arată inegalitatea $f'(x)<0$ pe un interval?
  back: Funcția este strict descrescătoare pe acel interval.

- id: math-function-analysis-card-02
  lessonId: math-function-analysis
  front: Ce schimbare de semn a derivatei indică un maxim local?
  back: Trecerea de la plus la minus.

- id: math-function-analysis-card-03
  lessonId: math-function-analysis
  front: Prin ce diferă punctul de minim al unei funcții de valoarea ei minimă?
  back: Punctul de minim este argumentul $a$; valoarea minimă este $f(a)$.

- id: math-function-analysis-card-04
  lessonId: math-function-analysis
  front: Ce semn are derivata a doua a unei funcții convexe, de două ori derivabile?
  back: $f''(x)\ge0$

- id: math-function-analysis-card-05
  lessonId: math-function-analysis
  front: Cum este așezat graficul unei funcții concave derivabile față de tangentele sale?
  back: Sub tangente.

- id: math-function-analysis-card-06
  lessonId: math-function-analysis
  front: Cum recunoști un punct de inflexiune cu derivata a doua?
  back: Derivata a doua își schimbă semnul în acel punct; simpla anulare nu ajunge.

- id: math-function-analysis-card-07
  lessonId: math-function-analysis
  front: Unde cauți extremele globale ale unei funcții derivabile pe $[a,b]$?
  back: În zerourile derivatei și la capetele intervalului.

- id: math-function-analysis-card-08
  lessonId: math-function-analysis
  front: Cum demonstrezi cu derivate că $f(x)\ge g(x)$ pe un interval?
  back: Studiezi monotonia diferenței $f-g$ și arăți că ea nu coboară sub zero.

- id: math-function-analysis-card-09
  lessonId: math-function-analysis
  front: Cum citești pe grafic numărul soluțiilor ecuației $f(x)=m$?
  back: Numeri punctele comune ale graficului și ale dreptei orizontale $y=m$.

- id: math-function-analysis-card-10
  lessonId: math-function-analysis
  front: Care este imaginea unei funcții continue și descrescătoare pe $[a,b]$?
  back: $[f(b),f(a)]$
- id: math-conics-card-01
  lessonId: math-conics
  front: Când are graficul unei funcții un punct unghiular?
  back: Când funcția este continuă în punct, iar derivatele laterale sunt diferite și cel puțin una este finită.
- id: math-conics-card-02
  lessonId: math-conics
  front: Când are graficul unei funcții un punct de întoarcere?
  back: Când funcția este continuă în punct, iar derivatele laterale sunt infinite și au semne contrare.
- id: math-conics-card-03
  lessonId: math-conics
  front: Care este ecuația cercului cu centrul $C(a,b)$ și raza $r$?
  back: $(x-a)^2+(y-b)^2=r^2$
- id: math-conics-card-04
  lessonId: math-conics
  front: Care este ecuația elipsei cu vârfurile $(\pm a,0)$ și $(0,\pm b)$?
  back: $\frac{x^2}{a^2}+\frac{y^2}{b^2}=1$
- id: math-conics-card-05
  lessonId: math-conics
  front: Ce proprietate au distanțele de la un punct al elipsei la focare?
  back: Suma lor este constantă, egală cu dublul semiaxei mari.
- id: math-conics-card-06
  lessonId: math-conics
  front: Cum afli focarele $(\pm c,0)$ ale unei elipse cu semiaxele $a>b$?
  back: Din $c^2=a^2-b^2$.
- id: math-conics-card-07
  lessonId: math-conics
  front: Ce asimptote are hiperbola $\frac{x^2}{a^2}-\frac{y^2}{b^2}=1$?
  back: Dreptele $y=\pm\frac bax$.
- id: math-conics-card-08
  lessonId: math-conics
  front: Cum afli focarele $(\pm c,0)$ ale hiperbolei $\frac{x^2}{a^2}-\frac{y^2}{b^2}=1$?
  back: Din $c^2=a^2+b^2$.
- id: math-conics-card-09
  lessonId: math-conics
  front: Care sunt focarul și directoarea parabolei $y^2=2px$?
  back: Focarul este $\left(\frac p2,0\right)$, iar directoarea este $x=-\frac p2$.
