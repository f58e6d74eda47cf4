/// <reference lib="es2022.error" />
